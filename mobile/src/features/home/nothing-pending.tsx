import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

export function NothingPending({ hasLoggedBefore }: { hasLoggedBefore: boolean }): ReactNode {
  if (hasLoggedBefore) {
    return (
      <Notice
        icon="checkmark-circle-outline"
        title="Nothing to check"
        message="When a worry shows up, you can write it down here."
      />
    );
  }

  return (
    <Notice
      icon="create-outline"
      title="No worries logged yet"
      message="Write down a fear and how likely it feels. Later, come back and see what happened."
    >
      <Button
        kind="secondary"
        label="Log a worry"
        onPress={() => router.navigate('/worries/new')}
      />
    </Notice>
  );
}
