import { CHAT_TIMEOUT, DAY, MINUTE, SECOND } from '@predictions/core';

/** For any route that states no limit of its own. */
export const MAX_BODY_BYTES = 256 * 1024;

/** Each process counts request rates for itself. */
export interface Limits {
  requestsPerMinutePerAddress: number;
  requestsPerMinutePerAccount: number;
  signInsPerMinutePerAddress: number;
  chatsPerMinutePerAccount: number;
  /** Tombstones count, since they are kept as long as the account. */
  recordsPerAccount: number;
  sealedBytesPerAccount: number;
  sessionsPerAccount: number;
  /** In milliseconds. */
  sessionTokenLifetime: number;
  /** In milliseconds, counted from the session's last refresh. */
  refreshTokenLifetime: number;
  /** In milliseconds. */
  modelTimeout: number;
}

export const PRODUCTION_LIMITS: Limits = {
  // A mobile carrier puts many people behind one address.
  requestsPerMinutePerAddress: 3000,
  requestsPerMinutePerAccount: 600,
  signInsPerMinutePerAddress: 60,
  chatsPerMinutePerAccount: 60,
  // Ten years of chatting up to the daily limit would make 365,000.
  recordsPerAccount: 500_000,
  sealedBytesPerAccount: 500_000_000,
  sessionsPerAccount: 50,
  sessionTokenLifetime: 15 * MINUTE,
  refreshTokenLifetime: 365 * DAY,
  // Leaves time for the answer to reach the phone before it gives up.
  modelTimeout: CHAT_TIMEOUT - SECOND,
};
