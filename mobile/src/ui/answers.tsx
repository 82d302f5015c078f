import type { ReactNode } from 'react';

import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';

export interface Answer {
  label: string;
  text: string;
}

/** A card of things that the user wrote, each under its label. Empty ones are left out. */
export function Answers({ answers }: { answers: readonly Answer[] }): ReactNode {
  const written = answers.filter(({ text }) => text !== '');
  if (written.length === 0) return null;

  return (
    <Card gap="lg">
      {written.map(({ label, text }) => (
        <Column key={label} gap="xs" accessible>
          <Text variant="tag" color="muted">
            {label}
          </Text>
          <Text>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}
