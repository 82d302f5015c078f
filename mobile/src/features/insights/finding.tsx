import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface Props {
  title: string;
  /** Says in plain words what the picture shows. */
  sentence: string;
  /** What it rests on. */
  basis: string;
  /** The picture. */
  children: ReactNode;
}

export function Finding({ title, sentence, basis, children }: Props): ReactNode {
  return (
    <Section title={title}>
      <Card gap="lg">
        <Text>{sentence}</Text>
        {children}
        <Text variant="caption" color="muted">
          {basis}
        </Text>
      </Card>
    </Section>
  );
}
