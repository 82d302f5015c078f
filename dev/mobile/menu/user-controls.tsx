import { usePhone } from '@predictions/mobile/src/shell/phone';
import { ChoiceChips } from '@predictions/mobile/src/ui/chips';
import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { DevSettings } from '../dev-settings';

const USERS = [
  { value: 'first', label: 'First' },
  { value: 'second', label: 'Second' },
  { value: 'third', label: 'Third' },
  { value: 'refused', label: 'One the server refuses' },
];

export function UserControls({ settings }: { settings: StoreApi<DevSettings> }): ReactNode {
  const phone = usePhone();
  const current = useStore(settings, (state) => state.user);

  function choose(user: string): void {
    settings.setState({ user });
    void phone.signOut();
  }

  return (
    <ChoiceChips
      label="User (choosing one signs out)"
      options={USERS}
      value={current}
      onChange={choose}
    />
  );
}
