import { EXERCISE_NAMES, suggestTechniques, type Worry } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreferences } from '../../shell/account';
import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { exerciseHref } from './exercise-href';
import { EXERCISE_ICONS } from './exercise-icons';

/** Offers the best-matched technique for a worry, and the way to the others. */
export function WorryExercises({ worry }: { worry: Worry }): ReactNode {
  const { anxietyTypes } = usePreferences();
  const exercise = suggestTechniques(anxietyTypes)[0]?.exercise;
  if (!exercise || worry.words === null) return null;

  return (
    <Section title="Still on your mind?">
      <List>
        <ListRow
          icon={EXERCISE_ICONS[exercise.id]}
          title={EXERCISE_NAMES[exercise.id]}
          detail={`${exercise.purpose} ${exercise.minutes} minutes.`}
          onPress={() => router.navigate(exerciseHref(exercise.id, worry.id))}
        />
        <ListRow
          icon="grid-outline"
          title="Choose another exercise"
          onPress={() => router.navigate({ pathname: '/exercises', params: { worryId: worry.id } })}
        />
      </List>
    </Section>
  );
}
