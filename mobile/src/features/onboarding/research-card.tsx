import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '../../ui/card';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const PERCENT_UNTRUE = 91.4;
const COLUMNS = 20;
const ROWS = 5;
const DOTS = Array.from({ length: COLUMNS * ROWS }, (_, index) => index);

export function ResearchCard(): ReactNode {
  return (
    <Card>
      <Tag label="General research" />
      <Text variant="statement">
        {PERCENT_UNTRUE}% of the worries in one small study did not come true.
      </Text>
      <HundredWorries />
      <Text variant="caption" color="muted">
        29 people with generalized anxiety tracked their outcomes for 30 days (LaFreniere and
        Newman, 2020). It is not a forecast about you.
      </Text>
    </Card>
  );
}

function HundredWorries(): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.dots}>
      <Svg viewBox={`0 0 ${COLUMNS} ${ROWS}`} width="100%" height="100%">
        {DOTS.map((dot) => (
          <Circle
            key={dot}
            cx={(dot % COLUMNS) + 0.5}
            cy={Math.floor(dot / COLUMNS) + 0.5}
            r={0.3}
            strokeWidth={0.08}
            stroke={colors.accent}
            fill={dot < Math.round(PERCENT_UNTRUE) ? colors.accent : 'none'}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dots: { aspectRatio: COLUMNS / ROWS } });
