import type { Period } from '@predictions/core';
import type { ReactNode } from 'react';

import { useDateFormat } from '../../shell/use-date-format';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

interface Props {
  week: Period;
  weeksAgo: number;
  hasEarlier: boolean;
  onChange: (weeksAgo: number) => void;
}

export function WeekPicker({ week, weeksAgo, hasEarlier, onChange }: Props): ReactNode {
  const formatDay = useDateFormat('day');
  const dates = `${formatDay(week.start)} to ${formatDay(week.end - 1)}`;

  useAnnouncement(dates);

  return (
    <Row gap="sm">
      <IconButton
        kind="secondary"
        icon="chevron-back"
        label="Earlier week"
        disabled={!hasEarlier}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <Column fill gap="none">
        <Text variant="heading" centered>
          {weeksAgo === 1 ? 'Last week' : `${weeksAgo} weeks ago`}
        </Text>
        <Text variant="caption" color="muted" centered>
          {dates}
        </Text>
      </Column>
      <IconButton
        kind="secondary"
        icon="chevron-forward"
        label="Later week"
        disabled={weeksAgo === 1}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </Row>
  );
}
