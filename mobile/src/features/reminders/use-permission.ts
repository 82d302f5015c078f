import type { Permission } from '../../device/notifications';
import { usePhone } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { useLocalValue } from '../../shell/use-local-value';
import { showToast } from '../../ui/toast';
import { HAS_ASKED_SYSTEM, KNOWN_PERMISSION } from './remembered';

export function usePermission(): { permission: Permission | null; ask: () => Promise<void> } {
  const { notifications, monitoring } = useServices();
  const { local } = usePhone();
  const known = useLocalValue(local, KNOWN_PERMISSION);
  const hasAsked = useLocalValue(local, HAS_ASKED_SYSTEM);
  // Android would put its question a second time, but one no is enough.
  const permission = known === 'askable' && hasAsked ? 'denied' : known;

  async function ask(): Promise<void> {
    try {
      local.set(KNOWN_PERMISSION, await notifications.askPermission());
      local.set(HAS_ASKED_SYSTEM, true);
    } catch (error) {
      monitoring.report(error);
      showToast("Reminders couldn't be turned on. Please try again.");
    }
  }

  return { permission, ask };
}
