import { DAY, NOTIFICATION_CHANNEL, SECOND } from '@predictions/core';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { Logger } from 'pino';

import type { PushFailure, PushSender, Receipt, Ticket } from './push-sender';

/** A phone that is off for longer is not told of a report that is no longer news. */
const SECONDS_TO_LIVE = (2 * DAY) / SECOND;

export function createExpoPushSender(accessToken: string | undefined, log: Logger): PushSender {
  const expo = new Expo({ accessToken });

  function noteFailure(failure: ExpoPushErrorReceipt | undefined): PushFailure {
    // Only the code is logged. Expo's message quotes the token.
    const reason = failure?.details?.error;
    log.warn({ reason }, 'A push failed');

    return reason === 'DeviceNotRegistered' ? 'deadToken' : 'failed';
  }

  return {
    // One request takes 100 tokens, which is more than an account has sessions.
    async send(tokens, { message, destination }) {
      const tickets = await expo.sendPushNotificationsAsync([
        {
          to: tokens,
          body: message,
          data: destination,
          channelId: NOTIFICATION_CHANNEL,
          ttl: SECONDS_TO_LIVE,
        },
      ]);

      return tokens.map((token, index): Ticket => {
        const ticket = tickets[index];
        if (ticket?.status === 'ok') return { token, status: 'queued', id: ticket.id };

        return { token, status: noteFailure(ticket) };
      });
    },

    async receipts(ticketIds) {
      const receipts: Receipt[] = [];

      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const answers = await expo.getPushNotificationReceiptsAsync(chunk);

        for (const [ticketId, answer] of Object.entries(answers)) {
          const status = answer.status === 'ok' ? 'delivered' : noteFailure(answer);
          receipts.push({ ticketId, status });
        }
      }

      return receipts;
    },
  };
}
