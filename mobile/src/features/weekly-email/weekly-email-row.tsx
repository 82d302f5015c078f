import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/list';

export function WeeklyEmailRow(): ReactNode {
  return (
    <ListRow
      icon="mail-outline"
      title="Weekly email"
      detail="Get your report on Mondays"
      onPress={() => router.navigate('/settings/weekly-email')}
    />
  );
}
