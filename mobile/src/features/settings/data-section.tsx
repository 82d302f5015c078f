import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { useSyncStatus } from './use-sync-status';

export function DataSection(): ReactNode {
  const syncStatus = useSyncStatus();

  return (
    <Section title="Your data">
      <List>
        <ListRow {...syncStatus} onPress={() => router.navigate('/settings/sync')} />
        <ListRow
          icon="key-outline"
          title="Recovery code"
          detail="Opens your words on a new phone"
          onPress={() => router.navigate('/settings/recovery-code')}
        />
        <ListRow
          icon="share-outline"
          title="Export to JSON"
          onPress={() => router.navigate('/settings/export')}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          onPress={() => router.navigate('/settings/import')}
        />
      </List>
    </Section>
  );
}
