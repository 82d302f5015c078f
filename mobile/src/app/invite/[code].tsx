export { InviteLinkScreen as default } from '../../features/invite/invite-link-screen';
