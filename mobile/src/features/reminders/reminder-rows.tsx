import type { ReactNode } from 'react';

import { usePreferences } from '../../shell/account';
import { useServices } from '../../shell/services';
import { ListRow, SwitchRow } from '../../ui/list';
import { useSetPreferences } from '../settings/use-set-preferences';
import { usePermission } from './use-permission';

export function ReminderRows(): ReactNode {
  const { links, monitoring } = useServices();
  const { remindersEnabled } = usePreferences();
  const setPreferences = useSetPreferences();
  const { permission, ask } = usePermission();

  function switchReminders(isOn: boolean): void {
    setPreferences({ remindersEnabled: isOn });
    if (isOn && permission === 'askable') void ask();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title="Reminders"
        detail="At each deadline, at 7 pm if one is waiting, and for your weekly report. Never with your words."
        value={remindersEnabled}
        onChange={switchReminders}
      />
      {remindersEnabled && permission === 'askable' && (
        <ListRow
          icon="notifications-off-outline"
          title="Allow notifications"
          detail="Reminders can't reach this phone until you do."
          onPress={() => void ask()}
        />
      )}
      {remindersEnabled && permission === 'denied' && (
        <ListRow
          icon="notifications-off-outline"
          title="Notifications are off for this app"
          detail="Allow them in your phone's settings to get reminders."
          onPress={() => void links.openSystemSettings().catch(monitoring.report)}
        />
      )}
    </>
  );
}
