import { type RateStep, RATING_SCALES } from '@predictions/core';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';

interface Props {
  question: Pick<RateStep, 'title' | 'scale' | 'lowLabel' | 'highLabel'>;
  value: number;
  onChange: (value: number) => void;
}

export function RatingSlider({ question, value, onChange }: Props): ReactNode {
  const { max, step, unit } = RATING_SCALES[question.scale];
  const shown = `${value}${unit}`;

  return (
    <Card gap="xs">
      <Text variant="figure" aria-hidden>
        {shown}
      </Text>
      <Slider
        label={question.title}
        value={value}
        spokenValue={shown}
        max={max}
        step={step}
        lowLabel={question.lowLabel}
        highLabel={question.highLabel}
        onChange={onChange}
      />
    </Card>
  );
}
