export { WeeklyScreen as default } from '../../features/weekly/weekly-screen';
