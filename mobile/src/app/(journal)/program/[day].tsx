export { DayScreen as default } from '../../../features/program/day-screen';
