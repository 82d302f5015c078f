import type { Worry } from '@predictions/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useWorry } from '../../shell/account';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** Finds the worry that the route names. Another phone can delete it at any moment. */
export function RoutedWorry({ children }: { children: (worry: Worry) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const worry = useWorry(id);

  if (worry) return children(worry);

  return (
    <Screen footer={<Button label="Go to Home" onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        icon="leaf-outline"
        title="This worry isn't here"
        message="It was deleted, here or on another phone."
      />
    </Screen>
  );
}
