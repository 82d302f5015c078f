import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { JournalSection } from './journal-section';
import { PrivacySection } from './privacy-section';
import { RemindersSection } from './reminders-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <RemindersSection />
      <JournalSection />
      <PrivacySection />
      <DataSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
