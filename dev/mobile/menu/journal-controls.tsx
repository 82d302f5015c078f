import { useAccountIfSignedIn } from '@predictions/mobile/src/shell/phone';
import { useServices } from '@predictions/mobile/src/shell/services';
import { List, ListRow, SwitchRow } from '@predictions/mobile/src/ui/list';
import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { DevSettings } from '../dev-settings';
import { sampleHistory } from './sample-history';

interface Props {
  settings: StoreApi<DevSettings>;
  onLoaded: () => void;
}

export function JournalControls({ settings, onLoaded }: Props): ReactNode {
  const { clock } = useServices();
  const account = useAccountIfSignedIn();
  const { isOffline } = useStore(settings);

  function loadHistory(): void {
    const worries = sampleHistory(clock.now(), clock.timeZone());
    account?.journal.merge(worries.map((value) => ({ kind: 'worry', value })));
    onLoaded();
  }

  return (
    <List>
      <ListRow
        icon="albums-outline"
        title="Load sample history"
        detail={account ? 'Three months of worries' : 'Sign in first'}
        onPress={account ? loadHistory : undefined}
      />
      <SwitchRow
        icon="airplane-outline"
        title="Offline"
        value={isOffline}
        onChange={(value) => settings.setState({ isOffline: value })}
      />
    </List>
  );
}
