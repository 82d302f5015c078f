import { z } from 'zod';

import type { LocalValue } from '../../data/local-values';
import type { Permission } from '../../device/notifications';

/** In `phone.local`, since the offer is first made before there is an account. */
export const HAS_DECLINED_OFFER: LocalValue<boolean> = {
  key: 'reminders.has-declined-offer',
  schema: z.boolean(),
  fallback: false,
};

// Like the permission itself, the rest belong to `phone.installation`.

/** What the system last said, so that a screen need not wait to ask. Null until it has said. */
export const KNOWN_PERMISSION: LocalValue<Permission | null> = {
  key: 'reminders.known-permission',
  schema: z.enum(['granted', 'askable', 'denied']),
  fallback: null,
};

export const HAS_REFUSED_PERMISSION: LocalValue<boolean> = {
  key: 'reminders.has-refused-permission',
  schema: z.boolean(),
  fallback: false,
};

export const HAS_PUSH_TOKEN: LocalValue<boolean> = {
  key: 'reminders.has-push-token',
  schema: z.boolean(),
  fallback: false,
};
