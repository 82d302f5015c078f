export { GroundingScreen as default } from '../features/tools/grounding-screen';
