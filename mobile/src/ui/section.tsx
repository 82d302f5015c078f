import type { ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: Props): ReactNode {
  return (
    <Column>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
