import { withUserLocked } from '../../accounts/lock-user';
import type { Session } from '../../accounts/sessions';
import type { Database } from '../../database/database';
import { unauthorized } from '../../http/refusal';
import type { Services } from '../../services';
import type { Push } from './push-sender';

/** A session has one token, and a token belongs to whoever signed in on that phone last. */
export function savePushToken(database: Database, session: Session, token: string): Promise<void> {
  const { userId, sessionId } = session;
  const row = { userId, sessionId, ticketId: null, pushedAt: null };

  return withUserLocked(database, userId, async (transaction) => {
    // A sign-out may have overtaken this request.
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where((is) => is.and({ userId, id: sessionId }))
      .forKeyShare()
      .executeTakeFirstOrThrow(unauthorized);

    await transaction
      .deleteFrom('pushTokens')
      .where((is) => is.and({ userId, sessionId }))
      .execute();
    await transaction
      .insertInto('pushTokens')
      .values({ token, ...row })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}

export async function pushToPhones(
  { database, clock, pushSender }: Services,
  userId: string,
  push: Push,
): Promise<void> {
  const phones = await database
    .selectFrom('pushTokens')
    .select('token')
    .where('userId', '=', userId)
    .execute();
  const tokens = phones.map(({ token }) => token);
  if (tokens.length === 0) return;

  for (const ticket of await pushSender.send(tokens, push)) {
    if (ticket.status === 'deadToken') {
      await database.deleteFrom('pushTokens').where('token', '=', ticket.token).execute();
    } else if (ticket.status === 'queued') {
      await database
        .updateTable('pushTokens')
        .set({ ticketId: ticket.id, pushedAt: new Date(clock.now()) })
        .where('token', '=', ticket.token)
        .execute();
    }
  }
}
