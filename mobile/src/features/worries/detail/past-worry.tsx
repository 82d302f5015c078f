import {
  COMPARISON_LABELS,
  EMPTY_REFLECTION,
  OUTCOME_LABELS,
  type Resolved,
  type Worry,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { useDateFormat } from '../../../shell/use-date-format';
import { Answers } from '../../../ui/answers';
import { Screen } from '../../../ui/screen';
import { PredictionCard } from '../prediction-card';
import { DeleteWorryButton } from './delete-worry-button';
import { ScenarioAnswers } from './scenario-answers';

export function PastWorry({ worry }: { worry: Resolved<Worry> }): ReactNode {
  const formatDate = useDateFormat('date');
  const { note, comparison, coping } = worry.reflection ?? EMPTY_REFLECTION;

  return (
    <Screen title="Worry">
      <PredictionCard worry={worry} />
      <Answers
        answers={[
          {
            label: `Resolved ${formatDate(worry.resolvedAt)}`,
            text: OUTCOME_LABELS[worry.outcome],
          },
          { label: 'How it was', text: comparison === null ? '' : COMPARISON_LABELS[comparison] },
          { label: 'How you coped', text: coping },
          { label: 'Note', text: note },
        ]}
      />
      <ScenarioAnswers worry={worry} />
      <DeleteWorryButton worry={worry} />
    </Screen>
  );
}
