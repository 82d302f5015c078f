import type { InviteResult } from '@predictions/core';

export const INVITE_MESSAGES: Record<InviteResult, string> = {
  joined: 'Your invite code worked. Your friend sees only that someone joined.',
  own_code: "That's your own invite code, so it doesn't count. Send it to a friend instead.",
  unknown_code: "We didn't recognize that invite code. You're signed in all the same.",
  existing_account: 'Invite codes are for new accounts, and you already have one.',
};
