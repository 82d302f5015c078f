import {
  type Band,
  bandSentence,
  countWorries,
  formatPercent,
  type Insights,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { Finding } from './finding';
import { Measure } from './measure';

export function BandsFinding({ insights }: { insights: Insights }): ReactNode {
  const { bands, surestBand } = insights;
  const surestFirst = [...bands].reverse();

  return (
    <Finding
      title={
        surestBand?.to === 100 ? `When you feel ${surestBand.from}% sure` : 'How sure you felt'
      }
      sentence={bandSentence(surestBand)}
      basis="A worry that partly happened counts as half."
    >
      <Row wrap>
        <Key color="outline" label="Predicted" />
        <Key color="accent" label="Came true" />
      </Row>
      {surestFirst.map((band) => (
        <BandRow key={band.from} {...band} />
      ))}
    </Finding>
  );
}

function BandRow({ from, to, score }: Band): ReactNode {
  const count = countWorries(score.resolved);
  const predicted = `${formatPercent(score.predictedRate)} predicted`;
  const cameTrue = `${formatPercent(score.actualRate)} came true`;

  return (
    <Column
      gap="xs"
      accessible
      aria-label={`${count} at ${from} to ${to}%: ${predicted}, ${cameTrue}`}
    >
      <Row wrap spread gap="xs">
        <Text variant="caption">
          {`${from}–${to}%`}
          <Text variant="caption" color="muted">{` · ${count}`}</Text>
        </Text>
        <Text variant="tag" color="accent">
          {cameTrue}
        </Text>
      </Row>
      <Measure fraction={score.predictedRate} color="outline" />
      <Measure fraction={score.actualRate} color="accent" />
    </Column>
  );
}

function Key({ color, label }: { color: ColorName; label: string }): ReactNode {
  return (
    <Row gap="xs" aria-hidden>
      <Icon name="ellipse" size={12} color={color} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}
