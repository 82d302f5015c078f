import {
  confirmEmailRequestSchema,
  emailCodeRequestSchema,
  type WeeklyEmail,
  weeklyEmailSchema,
} from '@predictions/core';

import type { Account } from '../../data/account';
import type { LocalValue } from '../../data/local-values';

const PATH = '/weekly-email';

/** In the account. Null until the server has answered on this phone. */
export const KNOWN_WEEKLY_EMAIL: LocalValue<WeeklyEmail | null> = {
  key: 'weekly-email.known',
  schema: weeklyEmailSchema,
  fallback: null,
};

/** It can also change on another phone, or by an email's unsubscribe link. */
export async function refresh({ api, local }: Account): Promise<void> {
  const before = local.get(KNOWN_WEEKLY_EMAIL);
  const answer = await api.request({ method: 'GET', path: PATH, response: weeklyEmailSchema });

  // A change that was made here in the meantime is newer than this answer.
  if (local.get(KNOWN_WEEKLY_EMAIL) === before) local.set(KNOWN_WEEKLY_EMAIL, answer);
}

export async function sendCode({ api }: Account, address: string): Promise<void> {
  const body = emailCodeRequestSchema.parse({ address });

  await api.request({ method: 'POST', path: `${PATH}/code`, body });
}

export async function turnOn({ api, local }: Account, code: string): Promise<void> {
  const body = confirmEmailRequestSchema.parse({ code });
  const answer = await api.request({
    method: 'PUT',
    path: PATH,
    body,
    response: weeklyEmailSchema,
  });

  local.set(KNOWN_WEEKLY_EMAIL, answer);
}

export async function turnOff({ api, local }: Account): Promise<void> {
  await api.request({ method: 'DELETE', path: PATH });

  local.set(KNOWN_WEEKLY_EMAIL, { address: null });
}
