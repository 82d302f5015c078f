export { RedirectToStart as default } from '../shell/redirect-to-start';
