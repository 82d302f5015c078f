import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ContinueWithoutButton } from './continue-without-button';

export function MissingKeyCard(): ReactNode {
  const isMissing = useStore(useAccount().keys.state, (state) => state.status === 'missing');
  if (!isMissing) return null;

  return (
    <Notice
      icon="key-outline"
      title="Your earlier words need your recovery code"
      message="They are safe, and your scores are here. What you write now waits on this phone until you choose."
    >
      <Column gap="xs">
        <Button
          kind="secondary"
          label="Enter recovery code"
          onPress={() => router.navigate('/settings/enter-code')}
        />
        <ContinueWithoutButton />
      </Column>
    </Notice>
  );
}
