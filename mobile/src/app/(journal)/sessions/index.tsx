export { SessionsScreen as default } from '../../../features/tools/sessions/sessions-screen';
