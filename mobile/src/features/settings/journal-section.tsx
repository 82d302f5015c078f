import { ANXIETY_TYPE_LABELS } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreferences } from '../../shell/account';
import { List, ListRow, SwitchRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { useSetPreferences } from './use-set-preferences';

export function JournalSection(): ReactNode {
  const { anxietyTypes, scoresHidden } = usePreferences();
  const setPreferences = useSetPreferences();
  const chosenTypes = anxietyTypes.map((type) => ANXIETY_TYPE_LABELS[type]).join(', ');

  return (
    <Section title="Your journal">
      <List>
        <ListRow
          icon="person-outline"
          title="Anxiety types"
          detail={chosenTypes || 'None chosen'}
          onPress={() => router.navigate('/settings/anxiety-types')}
        />
        <SwitchRow
          icon="pie-chart-outline"
          title="Hide scores"
          detail="If checking becomes a habit. Keeps scores and countdowns off Home, worries and widgets."
          value={scoresHidden}
          onChange={(isHidden) => setPreferences({ scoresHidden: isHidden })}
        />
      </List>
    </Section>
  );
}
