import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton } from '../../ui/button';
import { Column, Row, useIsCramped } from '../../ui/layout';
import { BREATHE_NOW } from '../tools/exercise-href';

export function HomeActions(): ReactNode {
  const BreatheButton = useIsCramped() ? IconButton : Button;

  return (
    <Row gap="sm">
      <BreatheButton
        kind="secondary"
        icon="water-outline"
        label="Breathe"
        onPress={() => router.navigate(BREATHE_NOW)}
      />
      <Column fill>
        <Button label="+ Worry" onPress={() => router.navigate('/worries/new')} />
      </Column>
    </Row>
  );
}
