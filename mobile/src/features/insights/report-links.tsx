import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { List, ListRow } from '../../ui/list';

export function ReportLinks({ hasScores }: { hasScores: boolean }): ReactNode {
  return (
    <List>
      <ListRow
        icon="calendar-outline"
        title="Weekly report"
        onPress={() => router.navigate('/weekly')}
      />
      {hasScores && (
        <ListRow
          icon="share-outline"
          title="Share a card"
          onPress={() => router.navigate('/share')}
        />
      )}
      <ListRow
        icon="document-text-outline"
        title="Report for a therapist"
        onPress={() => router.navigate('/therapist-report')}
      />
    </List>
  );
}
