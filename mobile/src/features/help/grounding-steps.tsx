import { EXERCISES } from '@predictions/core';
import type { ReactNode } from 'react';

import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';

/** The grounding exercise as words to read, for the lock screen, where no route can open. */
export function GroundingSteps(): ReactNode {
  return (
    <Section title="For the next few minutes" detail="Come back to the room, one sense at a time.">
      <List>
        {EXERCISES.grounding.steps.map(({ key, title, guidance }) => (
          <ListRow key={key} title={title} detail={guidance} />
        ))}
      </List>
    </Section>
  );
}
