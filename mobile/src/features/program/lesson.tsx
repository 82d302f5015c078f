import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function Lesson({ paragraphs }: { paragraphs: string[] }): ReactNode {
  return (
    <Column>
      {paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </Column>
  );
}
