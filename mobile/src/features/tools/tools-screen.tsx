import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ProgramRow } from '../program/program-card';
import { exerciseHref } from './exercise-href';
import { QuickTools } from './quick-tools';
import { TechniqueCards } from './technique-cards';
import { WhatHelpsYou } from './what-helps-you';

export function ToolsScreen(): ReactNode {
  return (
    <Screen>
      <QuickTools />
      <ProgramRow />
      <WhatHelpsYou />
      <Section title="Techniques" detail="Step by step, with the best match for you first.">
        <TechniqueCards onChoose={(id) => router.navigate(exerciseHref(id))} />
      </Section>
      <Text variant="caption" color="muted">
        These self-help exercises draw on cognitive behavioral therapy (CBT), acceptance and
        commitment therapy (ACT) and dialectical behavior therapy (DBT). They are not treatment.
      </Text>
    </Screen>
  );
}
