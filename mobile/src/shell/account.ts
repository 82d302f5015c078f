import type { Preferences, Score, SealedKind, SealedRecords, Worry } from '@predictions/core';
import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../data/account';
import { useProvided } from './use-provided';

export const AccountContext = createContext<Account | null>(null);

/** For the screens under (journal), which exist only while someone is signed in. */
export function useAccount(): Account {
  return useProvided(AccountContext, 'account');
}

export function useWorries(): Worry[] {
  return useStore(useAccount().journal.state, (state) => state.worries);
}

export function useOpenWorries(): Worry[] {
  return useStore(useAccount().journal.state, (state) => state.open);
}

export function useScore(): Score | null {
  return useStore(useAccount().journal.state, (state) => state.score);
}

export function useWorry(id: string | undefined): Worry | undefined {
  const worries = useWorries();

  return useMemo(() => worries.find((worry) => worry.id === id), [worries, id]);
}

export function useRecords<Kind extends SealedKind>(kind: Kind): SealedRecords[Kind][] {
  return useStore(useAccount().journal.state, (state) => state.records[kind]);
}

export function usePreferences(): Preferences {
  return useStore(useAccount().preferences.state);
}
