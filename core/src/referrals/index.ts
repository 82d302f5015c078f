export * from './invitations';
export * from './invite-code';
export * from './links';
