import { readInviteCode } from './invite-code';

/** An invite link is the server's address, this path and the code. */
export const INVITE_PATH = '/invite/';

const REFERRER_PREFIX = 'invite=';

/** What Google Play is asked to hand to the app after installing it. */
export function installReferrerFor(code: string): string {
  return REFERRER_PREFIX + code;
}

export function inviteCodeInReferrer(referrer: string): string | null {
  const field = referrer.split('&').find((part) => part.startsWith(REFERRER_PREFIX));

  return field === undefined ? null : readInviteCode(field.slice(REFERRER_PREFIX.length));
}
