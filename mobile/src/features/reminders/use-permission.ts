import type { Permission } from '../../device/notifications';
import { usePhone } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { useLocalValue } from '../../shell/use-local-value';
import { showToast } from '../../ui/toast';
import { HAS_REFUSED_PERMISSION, KNOWN_PERMISSION } from './remembered';

export function usePermission(): { permission: Permission | null; ask: () => Promise<void> } {
  const { notifications, monitoring } = useServices();
  const { installation } = usePhone();
  const known = useLocalValue(installation, KNOWN_PERMISSION);
  const hasRefused = useLocalValue(installation, HAS_REFUSED_PERMISSION);
  // Android would put its question a second time, but one no is enough.
  const permission = known === 'askable' && hasRefused ? 'denied' : known;

  async function ask(): Promise<void> {
    try {
      const answer = await notifications.askPermission();
      installation.set(KNOWN_PERMISSION, answer);
      installation.set(HAS_REFUSED_PERMISSION, answer !== 'granted');
    } catch (error) {
      monitoring.report(error);
      showToast("Reminders couldn't be turned on. Please try again.");
    }
  }

  return { permission, ask };
}
