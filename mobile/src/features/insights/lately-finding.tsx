import { formatPercent, type Lately, latelySentence, type Score } from '@predictions/core';
import type { ReactNode } from 'react';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AccuracyRing } from '../scores/accuracy-ring';
import { Finding } from './finding';

export function LatelyFinding({ lately }: { lately: Lately }): ReactNode {
  const { earlier, recent } = lately;
  const before = formatPercent(earlier.predictedRate);
  const now = formatPercent(recent.predictedRate);

  return (
    <Finding
      title="Lately"
      sentence={latelySentence(lately)}
      basis={`Your average prediction was ${before} earlier, and ${now} lately.`}
    >
      <Row align="flex-start">
        <Side name={`First ${earlier.resolved}`} score={earlier} />
        <Side name={`Last ${recent.resolved}`} score={recent} />
      </Row>
    </Finding>
  );
}

function Side({ name, score }: { name: string; score: Score }): ReactNode {
  const label = `${name} worries: ${formatPercent(score.calibration)} accuracy`;

  return (
    <Column fill accessible role="img" aria-label={label}>
      <Column aria-hidden gap="sm" align="center">
        <AccuracyRing calibration={score.calibration} size={96} />
        <Text variant="label" centered>
          {name}
        </Text>
      </Column>
    </Column>
  );
}
