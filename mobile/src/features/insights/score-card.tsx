import { type KeyFigure, keyFigures, type Score } from '@predictions/core';
import { Fragment, type ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Column, Row, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ScoreSummary } from '../scores/score-summary';

export function ScoreCard({ score }: { score: Score }): ReactNode {
  return (
    <Card>
      <ScoreSummary score={score} />
      {keyFigures(score).map((figure) => (
        <Fragment key={figure.name}>
          <Divider />
          <Figure {...figure} />
        </Fragment>
      ))}
    </Card>
  );
}

function Figure({ name, value, sentence }: KeyFigure): ReactNode {
  const isCramped = useIsCramped();
  const Layout = isCramped ? Column : Row;

  return (
    <Layout accessible aria-label={`${name}: ${value}. ${sentence}`}>
      <Column gap="none" fill={!isCramped}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="muted">
          {sentence}
        </Text>
      </Column>
      <Text variant="figure" color="accent">
        {value}
      </Text>
    </Layout>
  );
}
