import type { SecureStore } from '@predictions/mobile/src/device/secure-store';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const STORED_AS = 'dev.settings';

const devSettingsSchema = z.object({
  /** Who the stand-in sign-in answers with. */
  user: z.string().default('first'),
  /** How far the clock is ahead, in milliseconds. */
  clockOffset: z.int().default(0),
  isOffline: z.boolean().default(false),
  paymentAnswer: z.enum(['approve', 'cancel', 'defer', 'fail']).default('approve'),
});

/** What the dev menu controls. It outlasts a reload. */
export type DevSettings = z.infer<typeof devSettingsSchema>;

export async function loadDevSettings(secureStore: SecureStore): Promise<StoreApi<DevSettings>> {
  const stored = (await secureStore.get(STORED_AS)) ?? '{}';
  const settings = createStore(() => devSettingsSchema.parse(JSON.parse(stored)));

  settings.subscribe((state) => void secureStore.set(STORED_AS, JSON.stringify(state)));

  return settings;
}
