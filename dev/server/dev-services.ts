import { databaseOn } from '@predictions/server/src/database/database';
import { openPool } from '@predictions/server/src/database/pool';
import { type Limits, PRODUCTION_LIMITS } from '@predictions/server/src/limits';
import { noMonitor } from '@predictions/server/src/monitoring/monitor';
import type { Services } from '@predictions/server/src/services';
import type { Logger } from 'pino';

import { createRecordingAppleTokens, type RecordingAppleTokens } from './stand-ins/apple-tokens';
import { createMovableClock, type MovableClock } from './stand-ins/clock';
import { scriptedModel } from './stand-ins/companion-model';
import { trustingIdentityVerifier } from './stand-ins/identity-verifier';
import { createRecordingMailer, type RecordingMailer } from './stand-ins/mailer';
import { EXAMPLE_APP } from './stand-ins/published-app';
import { createRecordingPushSender, type RecordingPushSender } from './stand-ins/push-sender';
import {
  createStandInReceiptVerifiers,
  type StandInReceiptVerifiers,
} from './stand-ins/receipt-verifier';

/** Tests and benchmarks send all their users' requests from one address, as fast as they can. */
export const DEV_LIMITS: Limits = {
  ...PRODUCTION_LIMITS,
  requestsPerMinutePerAddress: 10_000_000,
  requestsPerMinutePerAccount: 10_000_000,
  signInsPerMinutePerAddress: 10_000_000,
  chatsPerMinutePerAccount: 10_000_000,
};

export interface DevServices extends Services {
  clock: MovableClock;
  appleTokens: RecordingAppleTokens;
  mailer: RecordingMailer;
  pushSender: RecordingPushSender;
  receiptVerifiers: StandInReceiptVerifiers;
}

/** The real database, and a stand-in for everything that would need an account or a key. */
export function createDevServices(databaseUrl: string, log: Logger): DevServices {
  const pool = openPool(databaseUrl, log);
  const clock = createMovableClock();

  return {
    database: databaseOn(pool),
    pool,
    clock,
    log,
    monitor: noMonitor,
    limits: DEV_LIMITS,
    trustedProxies: [],
    identityVerifier: trustingIdentityVerifier,
    appleTokens: createRecordingAppleTokens(),
    // A development database is never restored from a backup.
    deletionList: { add: () => Promise.resolve() },
    companionModel: scriptedModel,
    publishedApp: EXAMPLE_APP,
    publicUrl: 'https://predictions.example.com',
    mailer: createRecordingMailer(),
    pushSender: createRecordingPushSender(),
    receiptVerifiers: createStandInReceiptVerifiers(clock),
  };
}
