import type { ReactNode } from 'react';

import { List } from '../../ui/list';
import { Section } from '../../ui/section';
import { ReminderRows } from '../reminders/reminder-rows';
import { WeeklyEmailRow } from '../weekly-email/weekly-email-row';

export function RemindersSection(): ReactNode {
  return (
    <Section title="Reminders and email">
      <List>
        <ReminderRows />
        <WeeklyEmailRow />
      </List>
    </Section>
  );
}
