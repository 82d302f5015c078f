import { countOf, headlineSentence, type Score } from '@predictions/core';
import type { ReactNode } from 'react';

import { Column, Row, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AccuracyRing } from './accuracy-ring';

/** The ring beside the sentence that says what it means. */
export function ScoreSummary({ score }: { score: Score | null }): ReactNode {
  const isCramped = useIsCramped();
  const Layout = isCramped ? Column : Row;

  return (
    <Layout gap="lg">
      <AccuracyRing calibration={score?.calibration ?? null} size={104} />
      <Column gap="xs" fill={!isCramped}>
        <Text variant="statement">{score ? headlineSentence(score) : 'No results yet'}</Text>
        <Text variant="caption" color="muted">
          {score
            ? `From ${countOf(score.resolved, 'resolved worry', 'resolved worries')}`
            : 'Your score appears once you resolve a worry.'}
        </Text>
      </Column>
    </Layout>
  );
}
