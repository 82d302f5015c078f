export { FirstWorryScreen as default } from '../../features/onboarding/first-worry-screen';
