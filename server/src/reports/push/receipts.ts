import { DAY, MINUTE } from '@predictions/core';
import type { NotNull } from 'kysely';

import type { Services } from '../../services';

// Expo advises waiting this long for a receipt, and clears it after a day.
const RECEIPT_DELAY = 15 * MINUTE;
const RECEIPT_LIFETIME = DAY;

/** Most dead tokens show only here, once Apple or Google has tried the phone. */
export async function readReceipts({ database, clock, pushSender }: Services): Promise<void> {
  const waiting = await database
    .selectFrom('pushTokens')
    .select('ticketId')
    .where('ticketId', 'is not', null)
    .where('pushedAt', '<=', new Date(clock.now() - RECEIPT_DELAY))
    .where('pushedAt', '>', new Date(clock.now() - RECEIPT_LIFETIME))
    .$narrowType<{ ticketId: NotNull }>()
    .execute();
  const receipts = await pushSender.receipts(waiting.map(({ ticketId }) => ticketId));

  for (const { ticketId, status } of receipts) {
    if (status === 'deadToken') {
      await database.deleteFrom('pushTokens').where('ticketId', '=', ticketId).execute();
    } else {
      await database
        .updateTable('pushTokens')
        .set({ ticketId: null })
        .where('ticketId', '=', ticketId)
        .execute();
    }
  }
}
