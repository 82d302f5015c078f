import {
  type CameTrue,
  cameTrueSentence,
  COMPARISON_LABELS,
  COMPARISONS,
  countWorries,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Finding } from './finding';
import { Measure } from './measure';

export function CameTrueFinding({ cameTrue }: { cameTrue: CameTrue }): ReactNode {
  const { total, rated, counts } = cameTrue;
  const answered = rated === total ? countWorries(total) : `${rated} of the ${countWorries(total)}`;

  return (
    <Finding
      title="When it did happen"
      sentence={cameTrueSentence(cameTrue)}
      basis={`From ${answered} that wholly or partly came true.`}
    >
      {COMPARISONS.map((comparison) => (
        <Column key={comparison} gap="xs" accessible>
          <Row spread>
            <Text variant="caption">{COMPARISON_LABELS[comparison]}</Text>
            <Text variant="label">{counts[comparison]}</Text>
          </Row>
          <Measure
            fraction={counts[comparison] / rated}
            color={comparison === 'better' ? 'accent' : 'outline'}
          />
        </Column>
      ))}
    </Finding>
  );
}
