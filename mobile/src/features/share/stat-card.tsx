import { countWorries, formatGap, type Period, type Score } from '@predictions/core';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useDateFormat } from '../../shell/use-date-format';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { AccuracyRing } from '../scores/accuracy-ring';

/** Numbers only, so that the card has no way to show a worry's words. */
interface Props {
  score: Score;
  /** Null for all time. */
  week: Period | null;
  ref: Ref<View>;
}

/** A picture for other people's phones, so it ignores this one's text size. */
export function StatCard({ score, week, ref }: Props): ReactNode {
  const styles = useStyles();
  const formatDate = useDateFormat('date');

  return (
    // Android drops a view that it can flatten, which would leave nothing to capture.
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Column gap="lg" style={styles.card}>
        <Column gap="xs">
          <Text variant="title" centered allowFontScaling={false}>
            My worries, checked against reality
          </Text>
          <Text variant="caption" color="muted" centered allowFontScaling={false}>
            {week ? `The week of ${formatDate(week.start)}` : 'So far'}
          </Text>
        </Column>
        <Column align="center">
          <AccuracyRing calibration={score.calibration} size={140} />
        </Column>
        <Divider />
        <Row align="flex-start">
          <Stat
            value={String(score.falseAlarms)}
            name={score.falseAlarms === 1 ? 'False alarm' : 'False alarms'}
            detail={`in ${countWorries(score.resolved)}`}
          />
          <Stat value={formatGap(score.gap)} name="Reality gap" detail="percentage points" />
        </Row>
      </Column>
      <Row gap="sm" style={styles.signature}>
        <Icon name="leaf-outline" size={18} color="onAccent" />
        <Text variant="statement" color="onAccent" allowFontScaling={false}>
          Predictions
        </Text>
      </Row>
    </View>
  );
}

function Stat({ value, name, detail }: { value: string; name: string; detail: string }): ReactNode {
  return (
    <Column fill gap="none" accessible>
      <Text variant="figure" color="accent" centered allowFontScaling={false}>
        {value}
      </Text>
      <Text variant="label" centered allowFontScaling={false}>
        {name}
      </Text>
      <Text variant="caption" color="muted" centered allowFontScaling={false}>
        {detail}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  // Square and opaque, because some apps paint a picture's clear corners black.
  frame: { gap: space.md, padding: space.lg, backgroundColor: colors.accent },
  card: {
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  signature: { justifyContent: 'center' },
}));
