import { z } from 'zod';

import type { LocalValue } from '../local-values';
import { type SignInAttempt, signInAttemptSchema } from './sign-in-attempt';

export const LAST_ACCOUNT_ID: LocalValue<string | undefined> = {
  key: 'session.last-account-id',
  schema: z.uuid(),
  fallback: undefined,
};

/** A sign-in that waits for the server. */
export const POSTPONED: LocalValue<SignInAttempt | null> = {
  key: 'session.postponed',
  schema: signInAttemptSchema.nullable(),
  fallback: null,
};

/** What must outlive a postponed sign-in, should its identity token expire while it waits. */
export const UNCONFIRMED: LocalValue<{ waitingBefore?: string[]; inviteCode?: string }> = {
  key: 'session.unconfirmed',
  schema: z.object({ waitingBefore: z.array(z.string()), inviteCode: z.string().optional() }),
  fallback: {},
};
