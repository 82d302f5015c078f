import { countResolved, headlineSentence, type Score } from '@predictions/core';
import type { ReactNode } from 'react';

import { Column, Row, useIsCramped } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AccuracyRing } from './accuracy-ring';
import { useSummarySize } from './use-summary-size';

/** The ring beside the sentence that says what it means. */
export function ScoreSummary({ score }: { score: Score | null }): ReactNode {
  const size = useSummarySize();
  const isCramped = useIsCramped();
  const Layout = isCramped ? Column : Row;

  return (
    <Layout gap="lg">
      <AccuracyRing calibration={score?.calibration ?? null} size={size.ring} />
      <Column gap="xs" fill={!isCramped}>
        <Text variant="statement" style={size.sentence}>
          {score ? headlineSentence(score) : 'No results yet'}
        </Text>
        <Text variant="caption" color="muted">
          {score
            ? `From ${countResolved(score.resolved)}`
            : 'Your score appears once you resolve a worry.'}
        </Text>
      </Column>
    </Layout>
  );
}
