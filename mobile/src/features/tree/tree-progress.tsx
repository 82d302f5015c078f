import { type NextStage, treeGrowth } from '@predictions/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, useIsCramped } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useSummarySize } from '../scores/use-summary-size';
import { STAGES } from './stages';
import { TreePicture } from './tree-picture';
import { useRecordedMilestones } from './use-recorded-milestones';

// The drawing has a margin of its own. Taking that back lines its disc up with the ring.
const DRAWING_MARGIN = 8;

export function TreeProgress({ falseAlarms }: { falseAlarms: number }): ReactNode {
  const { stage, next } = treeGrowth(falseAlarms, useRecordedMilestones());
  const size = useSummarySize().ring + 2 * DRAWING_MARGIN;
  const isCramped = useIsCramped();
  const Layout = isCramped ? Column : Row;

  return (
    <Layout gap="lg">
      <TreePicture
        stage={stage}
        style={{ width: size, height: size, marginHorizontal: -DRAWING_MARGIN }}
      />
      <Column gap="xs" fill={!isCramped}>
        <FalseAlarmCount count={falseAlarms} />
        <Text variant="label" color="accent">
          {STAGES[stage].name}
        </Text>
        {next && <DistanceToNext {...next} />}
      </Column>
    </Layout>
  );
}

function FalseAlarmCount({ count }: { count: number }): ReactNode {
  const noun = count === 1 ? 'false alarm' : 'false alarms';

  return (
    <Row accessible aria-label={`${count} ${noun}`} align="baseline" wrap style={styles.count}>
      <Text variant="figure">{count}</Text>
      <Text>{noun}</Text>
    </Row>
  );
}

function DistanceToNext({ stage, remaining, fraction }: NextStage): ReactNode {
  const { phrase } = STAGES[stage];

  return (
    <>
      <ProgressBar label={`Growth toward ${phrase}`} fraction={fraction} />
      <Text variant="caption" color="muted">
        {remaining} more to {phrase}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  count: { columnGap: space.sm, rowGap: 0 },
});
