import type { ReactNode } from 'react';

import { Intro } from '../../ui/intro';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { PRIVACY_FACTS } from './privacy-facts';

export function WhatWeReadScreen(): ReactNode {
  return (
    <Screen title="Your privacy">
      <Intro
        title="What we can and can't read"
        message="Your words are encrypted on this phone before they sync, with a key that we never have."
      />
      {PRIVACY_FACTS.map(({ heading, facts }) => (
        <Section key={heading} title={heading}>
          <List>
            {facts.map((fact) => (
              <ListRow key={fact.title} {...fact} />
            ))}
          </List>
        </Section>
      ))}
    </Screen>
  );
}
