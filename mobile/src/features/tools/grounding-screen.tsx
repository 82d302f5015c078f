import { EXERCISES } from '@predictions/core';
import type { ReactNode } from 'react';

import { ExercisePlayer } from './player/exercise-player';

export function GroundingScreen(): ReactNode {
  return <ExercisePlayer exercise={EXERCISES.grounding} />;
}
