import { z } from 'zod';

const httpsUrl = z.url({ protocol: /^https$/, error: 'Must be an https address.' });
const googleClientId = z.string('Must be set.').endsWith('.apps.googleusercontent.com');

const releaseSettingsSchema = z.object({
  APP_ID: z.string('Must be set.').regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i),
  APPLE_TEAM_ID: z.string('Must be set.').length(10),
  EAS_PROJECT_ID: z.uuid('Must be the id of the EAS project.'),
  SERVER_URL: httpsUrl.transform((url) => url.replace(/\/$/, '')),
  TERMS_URL: httpsUrl,
  PRIVACY_URL: httpsUrl,
  GOOGLE_WEB_CLIENT_ID: googleClientId,
  GOOGLE_IOS_CLIENT_ID: googleClientId,
  // The path of Firebase's google-services.json, without which Android gets no push token.
  GOOGLE_SERVICES_FILE: z.string().optional(),
  SENTRY_DSN: httpsUrl.optional(),
});

/** What belongs to the publisher rather than to the code. */
export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

export function readReleaseSettings(environment: unknown): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse(environment);
  if (result.success) return result.data;

  throw new Error(
    `Set these environment variables to build the app:\n${z.prettifyError(result.error)}`,
  );
}
