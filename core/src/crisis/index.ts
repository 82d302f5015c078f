export { detectCrisis } from './detect-crisis';
