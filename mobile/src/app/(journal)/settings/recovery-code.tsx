export { RecoveryCodeScreen as default } from '../../../features/recovery/recovery-code-screen';
