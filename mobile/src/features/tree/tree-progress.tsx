import { type NextStage, treeGrowth } from '@predictions/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, useIsCramped } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { STAGES } from './stages';
import { TreePicture } from './tree-picture';
import { useRecordedMilestones } from './use-recorded-milestones';

export function TreeProgress({ falseAlarms }: { falseAlarms: number }): ReactNode {
  const { stage, next } = treeGrowth(falseAlarms, useRecordedMilestones());
  const isCramped = useIsCramped();
  const Layout = isCramped ? Column : Row;

  return (
    <Layout gap="lg">
      <TreePicture stage={stage} style={styles.picture} />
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
      <ProgressBar label={`Growth towards ${phrase}`} fraction={fraction} />
      <Text variant="caption" color="muted">
        {remaining} more to {phrase}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // The drawing has a margin of its own. Taking that back lines its disc up with the ring.
  picture: { width: 120, height: 120, marginHorizontal: -space.sm },
  count: { columnGap: space.sm, rowGap: 0 },
});
