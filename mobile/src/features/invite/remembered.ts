import { type Invitations, invitationsSchema } from '@predictions/core';
import { z } from 'zod';

import type { LocalValue } from '../../data/local-values';

/** On the phone, from the link or the keyboard until sign-in. Null when there has been none. */
export const RECEIVED_CODE: LocalValue<string | null> = {
  key: 'invite.received-code',
  schema: z.string(),
  fallback: null,
};

/** In the installation. Play keeps giving the same referrer, which is good for only one sign-up. */
export const HAS_READ_REFERRER: LocalValue<boolean> = {
  key: 'invite.has-read-referrer',
  schema: z.boolean(),
  fallback: false,
};

/** In the account, so that the Invite screen works offline. */
export const INVITATIONS: LocalValue<Invitations | null> = {
  key: 'invite.invitations',
  schema: invitationsSchema,
  fallback: null,
};

/** In the account: shares that the server has yet to count. */
export const UNCOUNTED_SHARES: LocalValue<string[]> = {
  key: 'invite.uncounted-shares',
  schema: z.array(z.uuid()),
  fallback: [],
};
