import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { AboutSection } from './about-section';
import { JournalSection } from './journal-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <JournalSection />
      <AboutSection />
    </Screen>
  );
}
