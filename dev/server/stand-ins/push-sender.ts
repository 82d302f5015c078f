import { randomUUID } from 'node:crypto';

import type { Push, PushSender } from '@predictions/server/src/reports/push/push-sender';

export interface RecordingPushSender extends PushSender {
  sent: (Push & { token: string })[];
}

export function createRecordingPushSender(): RecordingPushSender {
  const sent: RecordingPushSender['sent'] = [];

  return {
    sent,
    send(tokens, push) {
      sent.push(...tokens.map((token) => ({ token, ...push })));

      return Promise.resolve(
        tokens.map((token) => ({ token, status: 'queued', id: randomUUID() })),
      );
    },
    receipts: (ticketIds) =>
      Promise.resolve(ticketIds.map((ticketId) => ({ ticketId, status: 'delivered' }))),
  };
}
