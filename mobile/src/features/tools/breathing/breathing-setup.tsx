import { EXERCISE_NAMES } from '@predictions/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import type { LocalValue } from '../../../data/local-values';
import { Button } from '../../../ui/button';
import { ChoiceChips } from '../../../ui/chips';
import { Intro } from '../../../ui/intro';
import { List, SwitchRow } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { DistressField } from '../distress-field';

const LENGTHS = [1, 2, 4];
const LENGTH_OPTIONS = LENGTHS.map((minutes) => ({ value: minutes, label: `${minutes} min` }));

const choicesSchema = z.object({ minutes: z.literal(LENGTHS), withoutHolds: z.boolean() });
export type BreathingChoices = z.infer<typeof choicesSchema>;

export const BREATHING_CHOICES: LocalValue<BreathingChoices> = {
  key: 'breathingChoices',
  schema: choicesSchema,
  fallback: { minutes: 2, withoutHolds: false },
};

interface Props {
  choices: BreathingChoices;
  onChange: (choices: BreathingChoices) => void;
  onStart: (distress: number | null) => void;
}

export function BreathingSetup({ choices, onChange, onStart }: Props): ReactNode {
  const [distress, setDistress] = useState<number | null>(null);

  return (
    <Screen
      title=""
      footer={<Button icon="play-outline" label="Start" onPress={() => onStart(distress)} />}
    >
      <Intro
        title={EXERCISE_NAMES.breathing}
        message="In for four, hold for four, out for four, hold for four."
      />
      <ChoiceChips
        label="For how long?"
        options={LENGTH_OPTIONS}
        value={choices.minutes}
        onChange={(minutes) => onChange({ ...choices, minutes })}
      />
      <List>
        <SwitchRow
          title="Without holds"
          detail="In for four, out for six. Choose this if holding your breath feels bad."
          value={choices.withoutHolds}
          onChange={(withoutHolds) => onChange({ ...choices, withoutHolds })}
        />
      </List>
      <DistressField value={distress} onChange={setDistress} />
    </Screen>
  );
}
