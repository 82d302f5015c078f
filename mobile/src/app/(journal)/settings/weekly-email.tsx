export { WeeklyEmailScreen as default } from '../../../features/weekly-email/weekly-email-screen';
