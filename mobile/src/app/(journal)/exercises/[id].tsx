export { ExerciseScreen as default } from '../../../features/tools/exercise-screen';
