import type { StoreId } from '@predictions/core';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AppleTokens } from './accounts/apple-tokens';
import type { DeletionList } from './accounts/deletion-list';
import type { IdentityVerifier } from './accounts/identity-verifier';
import type { ReceiptVerifier } from './billing/receipt-verifier';
import type { Clock } from './clock';
import type { CompanionModel } from './companion/companion-model';
import type { Database } from './database/database';
import type { Limits } from './limits';
import type { Monitor } from './monitoring/monitor';
import type { PublishedApp } from './referrals/published-app';
import type { Mailer } from './reports/email/mailer';
import type { PushSender } from './reports/push/push-sender';

/** Everything that an entry point hands to the server. */
export interface Services {
  database: Database;
  /** The connections under `database`. Sync uses them for prepared statements, which Kysely lacks. */
  pool: Pool;
  clock: Clock;
  log: Logger;
  monitor: Monitor;
  limits: Limits;
  /** Addresses and CIDR ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  identityVerifier: IdentityVerifier;
  appleTokens: AppleTokens;
  deletionList: DeletionList;
  companionModel: CompanionModel;
  publishedApp: PublishedApp;
  /** This server's address as the world sees it, with no slash at the end. */
  publicUrl: string;
  mailer: Mailer;
  pushSender: PushSender;
  receiptVerifiers: Record<StoreId, ReceiptVerifier>;
}
