import { randomInt } from 'node:crypto';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_MINUTES, MINUTE } from '@predictions/core';

import { withUserLocked } from '../../accounts/lock-user';
import { hashOf } from '../../accounts/tokens';
import type { Database } from '../../database/database';
import { RefusalError } from '../../http/refusal';
import type { Services } from '../../services';
import { codeMail } from './code-mail';
import { countSend, uncountSend } from './send-limit';

export const MAX_TRIES = 5;

/** The new code replaces any earlier one. */
export async function sendCode(
  { database, clock, mailer }: Services,
  userId: string,
  address: string,
): Promise<void> {
  const now = clock.now();
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');

  const sendId = await countSend(database, { userId, address, now });
  const result = await mailer.send(codeMail(address, code)).catch(async (cause: unknown) => {
    await uncountSend(database, sendId);
    const message = "We can't send email just now. Please try again in a few minutes.";
    throw new RefusalError(503, 'mail_unavailable', message, { cause });
  });

  if (result === 'addressRefused') {
    const message = "That address doesn't take our mail. Check its spelling, or try another.";
    throw new RefusalError(400, 'address_refused', message);
  }

  // Only now, or each failed send would end the last code and bring fresh guesses uncounted.
  const expiresAt = new Date(now + EMAIL_CODE_MINUTES * MINUTE);
  const stored = { address, codeHash: hashOfCode(userId, code), tries: 0, expiresAt };
  await withUserLocked(database, userId, (transaction) =>
    transaction
      .insertInto('emailCodes')
      .values({ userId, ...stored })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(stored))
      .execute(),
  );
}

/** Uses the code up and gives the address that it was sent to, or refuses. */
export async function redeemCode(
  { database, clock }: Services,
  userId: string,
  code: string,
): Promise<string> {
  // The try is counted before the code is compared, so parallel guesses cannot pass the limit.
  const { address, codeHash } = await database
    .updateTable('emailCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('userId', '=', userId)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', new Date(clock.now()))
    .returning(['address', 'codeHash'])
    .executeTakeFirstOrThrow(
      () => new RefusalError(400, 'code_expired', 'That code no longer works. Ask for a new one.'),
    );

  if (codeHash !== hashOfCode(userId, code)) {
    throw new RefusalError(400, 'wrong_code', "That isn't the code in our latest email.");
  }

  await database
    .deleteFrom('emailCodes')
    .where((row) => row.and({ userId, codeHash }))
    .execute();
  return address;
}

/** An address that was never confirmed may be a stranger's, so it is not kept. */
export async function forgetExpiredCodes(database: Database, now: number): Promise<void> {
  await database.deleteFrom('emailCodes').where('expiresAt', '<=', new Date(now)).execute();
}

function hashOfCode(userId: string, code: string): string {
  return hashOf(`${userId}.${code}`);
}
