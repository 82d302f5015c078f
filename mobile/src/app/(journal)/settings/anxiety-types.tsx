export { AnxietyTypesScreen as default } from '../../../features/settings/anxiety-types-screen';
