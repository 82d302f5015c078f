export { MilestoneScreen as default } from '../../features/tree/milestone-screen';
