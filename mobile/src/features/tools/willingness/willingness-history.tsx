import {
  formatRating,
  MAX_RATING,
  willingnessHistory,
  willingnessSentence,
} from '@predictions/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useRecords } from '../../../shell/account';
import { useDateFormat } from '../../../shell/use-date-format';
import { Card } from '../../../ui/card';
import { LineChart } from '../../../ui/line-chart';
import { List, ListRow } from '../../../ui/list';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

const LISTED = 3;

export function WillingnessHistory(): ReactNode {
  const sessions = useRecords('exerciseSession');
  const formatDay = useDateFormat('day');
  const checkIns = useMemo(() => willingnessHistory(sessions), [sessions]);
  if (checkIns.length === 0) return null;

  const points = checkIns.map(({ startedAt, willingness }) => ({
    label: formatDay(startedAt),
    value: willingness,
  }));
  const latest = checkIns.slice(-LISTED).reverse();

  return (
    <Section title="Over time">
      <Card>
        <Text>{willingnessSentence(checkIns)}</Text>
        <LineChart
          label={`Willingness, oldest first: ${points.map(({ value }) => value).join(', ')}`}
          points={points}
          max={MAX_RATING}
        />
      </Card>
      <List>
        {latest.map(({ id, startedAt, willingness, answers }) => (
          <ListRow
            key={id}
            title={`${formatRating(willingness)} on ${formatDay(startedAt)}`}
            detail={answers.note || undefined}
            onPress={() => router.navigate(`/sessions/${id}`)}
          />
        ))}
      </List>
    </Section>
  );
}
