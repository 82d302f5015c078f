import { createAppleTokens } from './accounts/apple-tokens';
import { openDeletionList } from './accounts/deletion-list';
import { createIdentityVerifier } from './accounts/identity-verifier';
import { APPLE, GOOGLE } from './accounts/signed-tokens';
import { createReceiptVerifiers } from './billing/real-verifiers';
import { systemClock } from './clock';
import { createHostedModel } from './companion/hosted-model';
import { databaseOn } from './database/database';
import { openPool } from './database/pool';
import type { Environment } from './environment/environment';
import { PRODUCTION_LIMITS } from './limits';
import { createLog } from './monitoring/log';
import { noMonitor } from './monitoring/monitor';
import { createSentryMonitor } from './monitoring/sentry-monitor';
import { publishedAppFrom } from './referrals/published-app';
import { createSmtpMailer } from './reports/email/smtp-mailer';
import { createExpoPushSender } from './reports/push/expo-push-sender';
import type { Services } from './services';

export async function createRealServices(environment: Environment): Promise<Services> {
  const log = createLog();
  const pool = openPool(environment.DATABASE_URL, log);
  const { SENTRY_DSN: dsn, SENTRY_TRACES_SAMPLE_RATE: tracesSampleRate } = environment;

  return {
    database: databaseOn(pool),
    pool,
    clock: systemClock,
    log,
    monitor: dsn ? createSentryMonitor({ dsn, tracesSampleRate }) : noMonitor,
    limits: PRODUCTION_LIMITS,
    trustedProxies: environment.TRUSTED_PROXIES,
    identityVerifier: createIdentityVerifier({
      apple: { ...APPLE, audiences: [environment.APPLE_BUNDLE_ID] },
      google: { ...GOOGLE, audiences: environment.GOOGLE_CLIENT_IDS },
    }),
    appleTokens: createAppleTokens({
      bundleId: environment.APPLE_BUNDLE_ID,
      teamId: environment.APPLE_TEAM_ID,
      keyId: environment.APPLE_SIGN_IN_KEY_ID,
      privateKey: environment.APPLE_SIGN_IN_PRIVATE_KEY,
    }),
    deletionList: await openDeletionList(environment.DELETIONS_FILE),
    companionModel: createHostedModel(environment),
    publishedApp: publishedAppFrom(environment),
    publicUrl: environment.PUBLIC_URL,
    mailer: createSmtpMailer(environment),
    pushSender: createExpoPushSender(environment.EXPO_ACCESS_TOKEN, log),
    receiptVerifiers: createReceiptVerifiers(environment),
  };
}
