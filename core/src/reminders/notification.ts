import { z } from 'zod';

import { statusOf } from '../worry/status';
import type { WorryFacts } from '../worry/worry';

/** Android's channel for every notification, scheduled or pushed. */
export const NOTIFICATION_CHANNEL = 'reminders';

export const destinationSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('worry'), worryId: z.string() }),
  z.object({ screen: z.literal('home') }),
  z.object({ screen: z.literal('weekly') }),
]);
/** Where a tap on a notification leads. */
export type Destination = z.infer<typeof destinationSchema>;

export const pushTokenRequestSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Must be an Expo push token.'),
});
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;

/** Whether a notification that was delivered now leads to nothing that needs doing. */
export function isDealtWith(
  destination: Destination,
  worries: readonly WorryFacts[],
  now: number,
): boolean {
  switch (destination.screen) {
    case 'worry':
      return !worries.some(({ id, outcome }) => id === destination.worryId && outcome === null);
    case 'home':
      return !worries.some((worry) => statusOf(worry, now) === 'due');
    case 'weekly':
      return false;
  }
}
