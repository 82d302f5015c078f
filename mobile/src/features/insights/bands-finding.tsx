import { type Band, bandSentence, formatPercent, type Insights } from '@predictions/core';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { Finding } from './finding';
import { Measure } from './measure';

export function BandsFinding({ insights }: { insights: Insights }): ReactNode {
  const surestFirst = [...insights.bands].reverse();

  return (
    <Finding
      title="When you feel sure"
      sentence={bandSentence(insights.surestBand)}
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
  return (
    <Column gap="xs" accessible>
      <Row wrap spread gap="xs">
        <Text variant="tag">{`${from} to ${to}% sure`}</Text>
        <Text variant="caption" color="muted">
          {`${formatPercent(score.actualRate)} of ${score.resolved} came true`}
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
