import {
  CATEGORY_LABELS,
  nextProgramDay,
  PROGRAM_DAYS,
  type ProgramFocus,
  type ScheduledDay,
} from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Intro } from '../../ui/intro';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RequiresSubscription } from '../paywall/requires-subscription';
import { useProgram, useProgramActions } from './use-program';
import { dayName, dayStatus, PROGRAM_NAME } from './wording';

const ICONS: Record<ScheduledDay['status'], IconName> = {
  finished: 'checkmark-circle',
  open: 'ellipse-outline',
  locked: 'time-outline',
};

export function ProgramScreen(): ReactNode {
  const { schedule, focus } = useProgram();

  return (
    <RequiresSubscription feature="program">
      {schedule === null ? <Invitation /> : <Days schedule={schedule} focus={focus} />}
    </RequiresSubscription>
  );
}

function Invitation(): ReactNode {
  const actions = useProgramActions();
  const save = useSave();

  function start(): void {
    if (save(actions.start)) router.navigate('/program/1');
  }

  return (
    <Screen title={PROGRAM_NAME} footer={<Button label="Start day 1" onPress={start} />}>
      <Intro
        title="A week with your worry"
        message="Under ten minutes a day. The first three days are the same for everyone, and the rest follow your own worries."
      />
      <List>
        {PROGRAM_DAYS.map((day) => (
          <ListRow key={day} title={dayName(day, null)} />
        ))}
      </List>
    </Screen>
  );
}

function Days({
  schedule,
  focus,
}: {
  schedule: ScheduledDay[];
  focus: ProgramFocus | null;
}): ReactNode {
  const next = nextProgramDay(schedule);
  const footer = next?.status === 'open' && (
    <Button
      label={`Go to day ${next.day}`}
      onPress={() => router.navigate(`/program/${next.day}`)}
    />
  );

  return (
    <Screen title={PROGRAM_NAME} footer={footer}>
      {next ? (
        <Intro
          title="One day at a time"
          message="A new one opens each day. Any that you miss will wait for you."
        />
      ) : (
        <Intro
          title="You did all seven"
          message="They stay here, to read again whenever you like."
        />
      )}
      <List>
        {schedule.map((scheduled) => (
          <ListRow
            key={scheduled.day}
            icon={ICONS[scheduled.status]}
            title={dayName(scheduled.day, focus)}
            detail={dayStatus(scheduled)}
            onPress={
              scheduled.status === 'locked'
                ? undefined
                : () => router.navigate(`/program/${scheduled.day}`)
            }
          />
        ))}
      </List>
      {focus?.category && (
        <Text variant="caption" color="muted">
          Your focus for days 4 to 7: {CATEGORY_LABELS[focus.category]}.
        </Text>
      )}
    </Screen>
  );
}
