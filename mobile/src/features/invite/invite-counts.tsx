import type { Invitations } from '@predictions/core';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Column, Row, useIsCramped } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function InviteCounts({ invited, joined, credited }: Invitations): ReactNode {
  const isCramped = useIsCramped();
  const Counts = isCramped ? Column : Row;
  const counts = { Invited: invited, Joined: joined, Credited: credited };

  return (
    <Section title="So far">
      <Card>
        <Counts>
          {Object.entries(counts).map(([label, count]) => (
            <Column
              key={label}
              accessible
              aria-label={`${label}: ${count}`}
              gap="none"
              align="center"
              fill={!isCramped}
            >
              <Text variant="figure">{count}</Text>
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </Column>
          ))}
        </Counts>
      </Card>
      <Text variant="caption" color="muted">
        Each share counts as invited. A friend has joined once they sign up with your code, and is
        credited to you once their journal first syncs.
      </Text>
    </Section>
  );
}
