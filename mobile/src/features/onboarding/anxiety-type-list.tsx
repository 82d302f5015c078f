import { ANXIETY_TYPE_LABELS, ANXIETY_TYPES, type AnxietyType } from '@predictions/core';
import type { ReactNode } from 'react';

import { ChoiceRow, List } from '../../ui/list';
import { Section } from '../../ui/section';

const DESCRIPTIONS: Record<AnxietyType, string> = {
  generalized: 'On edge about many things',
  health: 'Symptoms, tests and illness',
  social: 'What other people think',
  work: 'Deadlines, mistakes, your job',
  intrusive: 'Unwanted thoughts that stick',
  rumination: 'Replaying what has happened',
  overthinking: 'Every angle of every choice',
  chronic: 'One worry after another',
};

interface Props {
  chosen: AnxietyType[];
  onChange: (chosen: AnxietyType[]) => void;
}

export function AnxietyTypeList({ chosen, onChange }: Props): ReactNode {
  function toggle(type: AnxietyType): void {
    onChange(chosen.includes(type) ? chosen.filter((other) => other !== type) : [...chosen, type]);
  }

  return (
    <Section title="What sounds like you?" detail="Choose any. We'll fit the exercises to them.">
      <List>
        {ANXIETY_TYPES.map((type) => (
          <ChoiceRow
            key={type}
            role="checkbox"
            title={ANXIETY_TYPE_LABELS[type]}
            detail={DESCRIPTIONS[type]}
            chosen={chosen.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
      </List>
    </Section>
  );
}
