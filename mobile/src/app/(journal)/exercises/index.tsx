export { ChooseTechniqueScreen as default } from '../../../features/tools/choose-technique-screen';
