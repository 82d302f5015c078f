import type { Destination, Reminder } from '@predictions/core';
import type { Notifications, Permission } from '@predictions/mobile/src/device/notifications';

export interface StandInNotifications extends Notifications {
  /** The soonest first. */
  scheduled(): Reminder[];
  /** What the person will say when the system asks. */
  answerWith(answer: Permission): void;
  /** As if in the system's settings. */
  setPermission(permission: Permission): void;
  /** Moves the soonest reminder to the notification centre. */
  deliverNext(): Reminder;
  /** A tap that comes while nobody listens waits, as it does for an app that is starting. */
  tap(notification: { destination: Destination }): void;
  /** Null while pushes cannot reach this phone. */
  currentPushToken(): string | null;
}

export function createStandInNotifications(): StandInNotifications {
  const waiting = new Map<string, Reminder>();
  const shown = new Map<string, Reminder>();
  let permission: Permission = 'askable';
  let answer: Permission = 'granted';
  let token: string | null = null;
  let tapListener: ((destination: Destination) => void) | null = null;
  let unheardTap: Destination | null = null;

  function scheduled(): Reminder[] {
    return [...waiting.values()].sort((first, second) => first.at - second.at);
  }

  return {
    permission: () => Promise.resolve(permission),
    askPermission() {
      if (permission === 'askable') permission = answer;
      return Promise.resolve(permission);
    },
    scheduledIds: () => Promise.resolve([...waiting.keys()]),
    schedule: (reminder) => Promise.resolve(void waiting.set(reminder.id, reminder)),
    cancel: (id) => Promise.resolve(void waiting.delete(id)),
    delivered: () => Promise.resolve([...shown.values()]),
    dismiss: (id) => Promise.resolve(void shown.delete(id)),
    onTap(listener) {
      tapListener = listener;
      if (unheardTap) listener(unheardTap);
      unheardTap = null;

      return () => (tapListener = null);
    },
    pushToken() {
      token ??= `ExponentPushToken[${crypto.randomUUID()}]`;
      return Promise.resolve(token);
    },
    dropPushToken() {
      token = null;
      return Promise.resolve();
    },

    scheduled,
    answerWith: (next) => (answer = next),
    setPermission: (next) => (permission = next),
    deliverNext() {
      const [next] = scheduled();
      if (!next) throw new Error('No reminder is scheduled.');

      waiting.delete(next.id);
      shown.set(next.id, next);
      return next;
    },
    tap({ destination }) {
      if (tapListener) tapListener(destination);
      else unheardTap = destination;
    },
    currentPushToken: () => token,
  };
}
