export { FirstInsightScreen as default } from '../../features/onboarding/first-insight-screen';
