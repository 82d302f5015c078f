import Constants from 'expo-constants';
import { z } from 'zod';

const configSchema = z.object({
  serverUrl: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
  google: z.object({ webClientId: z.string(), iosClientId: z.string() }),
  sentryDsn: z.string().optional(),
});

/** The publisher's settings, as they were when this app was built. */
export type Config = z.infer<typeof configSchema>;

export function readConfig(): Config {
  return configSchema.parse(Constants.expoConfig?.extra);
}
