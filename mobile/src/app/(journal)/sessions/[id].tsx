export { SessionScreen as default } from '../../../features/tools/sessions/session-screen';
