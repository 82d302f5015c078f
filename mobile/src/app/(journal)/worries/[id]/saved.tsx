export { SavedScreen as default } from '../../../../features/worries/saved-screen';
