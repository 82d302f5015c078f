import {
  type DayContent,
  type DayNumber,
  EXERCISE_NAMES,
  practiceFor,
  recordsOf,
} from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreferences, useRecords } from '../../shell/account';
import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { exerciseHref } from '../tools/exercise-href';
import { EXERCISE_ICONS } from '../tools/exercise-icons';

export function DayPractice({ day, content }: { day: DayNumber; content: DayContent }): ReactNode {
  const { anxietyTypes } = usePreferences();
  const records = useRecords('programDay');
  const sessions = useRecords('exerciseSession');

  const { id, hint } = practiceFor(content, anxietyTypes);
  const openedAt =
    recordsOf(records, 'opened').find((opening) => opening.day === day)?.at ?? Infinity;
  const isPracticed = sessions.some(
    ({ techniqueId, completed, startedAt }) =>
      techniqueId === id && completed && startedAt >= openedAt,
  );

  return (
    <Section title="Practice">
      <List>
        <ListRow
          icon={isPracticed ? 'checkmark-circle' : EXERCISE_ICONS[id]}
          title={EXERCISE_NAMES[id]}
          detail={isPracticed ? 'You have done this one.' : hint}
          onPress={() => router.navigate(exerciseHref(id))}
        />
      </List>
    </Section>
  );
}
