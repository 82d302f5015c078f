import { EXERCISE_NAMES, EXERCISES, QUICK_TOOL_IDS, type QuickToolId } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconBadge } from '../../ui/icon';
import { Column, Row, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { exerciseHref } from './exercise-href';
import { EXERCISE_ICONS } from './exercise-icons';

const PURPOSES: Record<QuickToolId, string> = {
  breathing: 'Slow everything down',
  defusion: EXERCISES.defusion.purpose,
  grounding: EXERCISES.grounding.purpose,
  willingness: 'Check in with a feeling',
};

export function QuickTools(): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();

  return (
    <Row wrap gap="sm" align="stretch">
      {QUICK_TOOL_IDS.map((id) => (
        <Touchable
          key={id}
          label={EXERCISE_NAMES[id]}
          accessibilityHint={PURPOSES[id]}
          onPress={() => router.navigate(exerciseHref(id))}
          style={[styles.tile, isCramped && styles.wide]}
        >
          <IconBadge name={EXERCISE_ICONS[id]} />
          <Column gap="none">
            <Text variant="label">{EXERCISE_NAMES[id]}</Text>
            <Text variant="caption" color="muted">
              {PURPOSES[id]}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '100%' },
}));
