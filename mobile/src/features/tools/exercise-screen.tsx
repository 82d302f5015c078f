import { findExercise } from '@predictions/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreferences, useWorries } from '../../shell/account';
import { ExercisePlayer } from './player/exercise-player';

export function ExerciseScreen(): ReactNode {
  const { id, worryId } = useLocalSearchParams<{ id: string; worryId?: string }>();
  const { anxietyTypes } = usePreferences();
  const worries = useWorries();

  const exercise = findExercise(id);
  if (!exercise) return <Redirect href="/tools" />;

  return (
    <ExercisePlayer
      key={id}
      exercise={exercise}
      anxietyTypes={anxietyTypes}
      worries={worries}
      worryId={worryId}
    />
  );
}
