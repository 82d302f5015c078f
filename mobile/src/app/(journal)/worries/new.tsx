export { NewWorryScreen as default } from '../../../features/worries/new-worry-screen';
