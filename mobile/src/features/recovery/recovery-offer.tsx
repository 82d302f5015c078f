import { isResolved } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { KNOWS_OF_CODE } from './remembered';

/** Waits until there is something worth keeping, and is not repeated once it is answered. */
export function RecoveryOffer(): ReactNode {
  const { journal, keys, local } = useAccount();
  const hasKey = useStore(keys.state, (state) => state.status === 'ready');
  const hasResolved = useStore(journal.state, (state) => state.worries.some(isResolved));
  const knowsOfCode = useLocalValue(local, KNOWS_OF_CODE);
  const save = useSave();
  if (knowsOfCode || !hasKey || !hasResolved) return null;

  return (
    <Notice
      icon="key-outline"
      title="For when you change phones"
      message="A recovery code opens your words on a new phone. There's no hurry: it is always in Settings."
    >
      <Column gap="xs">
        <Button
          kind="secondary"
          label="See my code"
          onPress={() => router.navigate('/settings/recovery-code')}
        />
        <Button
          kind="quiet"
          label="Not now"
          onPress={() => save(() => local.set(KNOWS_OF_CODE, true))}
        />
      </Column>
    </Notice>
  );
}
