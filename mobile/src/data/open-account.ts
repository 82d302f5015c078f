import { SECOND } from '@predictions/core';

import type { Account } from './account';
import { createApi } from './api/api';
import { isOrdinary } from './api/errors';
import { createHttp } from './api/http';
import type { Entry } from './journal/entry';
import { openEntryStore } from './journal/entry-store';
import { createJournal } from './journal/journal';
import { eraseJournal, isAllOnServer, listWaiting, writtenSince } from './journal/leaving';
import { createCurrentKey } from './keys/current-key';
import { createEntryOpener } from './keys/entry-opener';
import { openKeyring } from './keys/keyring';
import { createKeys } from './keys/keys';
import { createLocalValues } from './local-values';
import { createPreferences } from './preferences';
import type { DataServices } from './services';
import { createSession, type Session } from './session/session';
import { openTokenStore } from './session/token-store';
import type { Files } from './storage/files';
import { createSync } from './sync/sync';

const SIGN_OUT_TIMEOUT = 5 * SECOND;

/** An account together with the controls that only the phone uses. */
export interface OpenAccount {
  owner: string;
  account: Account;
  session: Session;
  /** Starts syncing. */
  start(): void;
  /** Stops timers, listeners and requests. */
  close(): void;
  /** Ends the session on the server, if that can be reached. */
  revokeSession(): Promise<void>;
  /** For a sign-out: removes the tokens, and the journal too if the server has all of it. */
  putAway(): Promise<void>;
  /** For a deleted account: removes everything. */
  wipe(): Promise<void>;
  /** The same for someone who has signed in anew, sparing what they wrote since. */
  wipeForNewAccount(): Promise<void>;
}

/** Reads one identity's files and secrets, with no network. */
export async function openAccount(
  services: DataServices,
  files: Files,
  owner: string,
  onAccountDeleted: (deleted: OpenAccount) => Promise<void>,
): Promise<OpenAccount> {
  const { clock, secureStore, monitoring } = services;
  const tokens = await openTokenStore(secureStore, owner);

  const valuesFile = files.open(`values.${owner}`);
  const local = createLocalValues(valuesFile, monitoring);
  const keyring = await openKeyring(services, owner, local);
  const preferences = createPreferences(local);

  const journalFile = files.open(`journal.${owner}`);
  const journalValues = createLocalValues(journalFile, monitoring);
  const entries = openEntryStore(journalFile, monitoring);
  const journal = createJournal(entries, clock);

  const http = createHttp(services);
  const session = createSession({ http, tokens, local, listWaiting: () => listWaiting(entries) });
  const api = createApi({
    http,
    tokens,
    session,
    onAccountDeleted: () => onAccountDeleted(opened),
  });

  const currentKey = createCurrentKey(services, { api, keyring, local });
  const opener = createEntryOpener(entries, keyring, monitoring);
  const sync = createSync(services, {
    api,
    entries,
    opener,
    currentKey,
    preferences,
    journalValues,
  });
  const keys = createKeys({ currentKey, keyring, entries, opener, sync });

  // The values go last. They name the deleted account, so a wipe that is cut short is repeated.
  async function wipeSparing(spared: Entry[]): Promise<void> {
    eraseJournal(journalFile, spared);
    await keyring.destroy();
    await session.forget().catch(monitoring.report);
    valuesFile.erase();
  }

  const opened: OpenAccount = {
    owner,
    account: { journal, sync, keys, api, local, preferences, session },
    session,
    start: sync.start,
    close() {
      sync.stop();
      http.close();
    },
    async revokeSession() {
      if (!tokens.get()) return;

      try {
        await api.request({ method: 'POST', path: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT });
      } catch (error) {
        if (!isOrdinary(error)) monitoring.report(error);
      }
    },
    async putAway() {
      // A session that is gone can mean a restored server, which lacks what was once synced.
      const isSafeToErase = tokens.get() !== null && isAllOnServer(entries);
      if (isSafeToErase) journalFile.erase();

      await session.forget().catch(monitoring.report);
    },
    wipe: () => wipeSparing([]),
    wipeForNewAccount() {
      const waitingBefore = session.waitingBeforeSignIn();

      return wipeSparing(waitingBefore ? writtenSince(waitingBefore, entries) : []);
    },
  };

  return opened;
}
