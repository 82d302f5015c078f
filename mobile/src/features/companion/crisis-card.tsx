import { REGIONAL_HELP } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { CallButtons } from '../help/call-buttons';
import { useHelpRegion } from '../help/use-help-region';

export const CRISIS_TITLE = 'Please talk to a person now';

export function CrisisCard(): ReactNode {
  const styles = useStyles();
  const [region] = useHelpRegion();

  return (
    <Card style={styles.card}>
      <Text variant="heading">{CRISIS_TITLE}</Text>
      <CallButtons help={REGIONAL_HELP[region]} />
      <Button kind="quiet" label="More ways to get help" onPress={() => router.navigate('/help')} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.accent },
}));
