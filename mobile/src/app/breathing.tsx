export { BreathingScreen as default } from '../features/tools/breathing/breathing-screen';
