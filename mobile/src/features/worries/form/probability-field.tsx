import { PROBABILITY_STEP, probabilityInWords } from '@predictions/core';
import type { ReactNode } from 'react';

import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Slider } from '../../../ui/slider';
import { Text } from '../../../ui/text';

const LABEL = 'How likely does it feel?';

interface Props {
  value: number;
  onChange: (probability: number) => void;
}

export function ProbabilityField({ value, onChange }: Props): ReactNode {
  const inWords = probabilityInWords(value);

  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {LABEL}
      </Text>
      <Card gap="xs">
        <Row wrap align="baseline" aria-hidden>
          <Text variant="figure">{value}%</Text>
          <Text color="muted">{inWords}</Text>
        </Row>
        <Slider
          label={LABEL}
          value={value}
          spokenValue={`${value}%, ${inWords}`}
          max={100}
          step={PROBABILITY_STEP}
          lowLabel="No chance"
          highLabel="Certain"
          onChange={onChange}
        />
      </Card>
    </Column>
  );
}
