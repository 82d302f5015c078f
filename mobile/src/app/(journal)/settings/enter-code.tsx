export { EnterCodeScreen as default } from '../../../features/recovery/enter-code-screen';
