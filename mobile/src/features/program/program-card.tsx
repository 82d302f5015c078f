import { LAST_DAY, nextProgramDay } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useAllows } from '../paywall/use-allows';
import { useProgram } from './use-program';
import { dayName, dayStatus, PROGRAM_NAME } from './wording';

/** For Home: today's day. It is gone once the program is finished, or while it is locked. */
export function TodayInProgram(): ReactNode {
  const { schedule, focus } = useProgram();
  const isAllowed = useAllows('program');
  if (!isAllowed) return null;
  if (schedule === null) return <ProgramRow />;

  const next = nextProgramDay(schedule);
  if (!next) return null;

  const title = dayName(next.day, focus);
  const isLocked = next.status === 'locked';
  const when = dayStatus(next);
  const finished = schedule.filter(({ status }) => status === 'finished').length;

  return (
    <TouchableCard
      label={`${title}. ${when}. ${PROGRAM_NAME}`}
      onPress={() => router.navigate(isLocked ? '/program' : `/program/${next.day}`)}
    >
      <Row>
        <Column gap="xs" fill>
          <Text variant="tag" color="accent">
            {PROGRAM_NAME}
          </Text>
          <Text variant="statement">{title}</Text>
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Row>
      <ProgressBar label={`${finished} of ${LAST_DAY} days done`} fraction={finished / LAST_DAY} />
    </TouchableCard>
  );
}

/** The way to the list of days. */
export function ProgramRow(): ReactNode {
  return (
    <List>
      <ListRow
        icon={useAllows('program') ? 'calendar-outline' : 'lock-closed-outline'}
        title={PROGRAM_NAME}
        detail="A short lesson, a practice and one question each day"
        onPress={() => router.navigate('/program')}
      />
    </List>
  );
}
