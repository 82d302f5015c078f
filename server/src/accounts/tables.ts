import type { IdentityProvider, Preferences } from '@predictions/core';
import type { Generated } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  provider: IdentityProvider;
  authSub: string;
  createdAt: Date;
  /** Kept only so that it can be revoked when the account is deleted. */
  appleRefreshToken: string | null;
  /** Only those that a phone has set. The rest have their default. */
  preferences: Generated<Partial<Preferences>>;
  /** An IANA name, in lower case. */
  timeZone: Generated<string>;
  keyId: string | null;
  /** Changes when the database is restored, which makes every phone start its sync over. */
  epoch: Generated<string>;
  /** The number given to the account's latest write. */
  lastVersion: Generated<number>;
  recordCount: Generated<number>;
  sealedBytes: Generated<number>;
  hasSynced: Generated<boolean>;
}

interface SessionsTable {
  userId: string;
  id: Generated<string>;
  /** The hashes of the latest session tokens. */
  tokenHashes: string[];
  /** The hash of the refresh token that was issued at sign-in, or else used last. */
  refreshHash: string;
  /** The hashes of the tokens handed out in exchange for it. None of them has been used yet. */
  successorHashes: Generated<string[]>;
  expiresAt: Date;
}

/** The tokens of deleted accounts that Apple has yet to revoke. */
interface AppleRevocationsTable {
  id: Generated<string>;
  token: string;
  giveUpAt: Date;
}

export interface AccountTables {
  users: UsersTable;
  sessions: SessionsTable;
  deletedAccounts: { id: string };
  appleRevocations: AppleRevocationsTable;
}
