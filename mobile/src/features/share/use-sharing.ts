import { useState } from 'react';

import { useServices } from '../../shell/services';
import { showToast } from '../../ui/toast';

const SHARING_FAILED = "That couldn't be shared, but nothing was lost. Try again in a moment.";

interface Sharing {
  isBusy: boolean;
  start: () => void;
}

/** Runs a task that makes a file and shares it, and tells the user if it fails. */
export function useSharing(makeAndShare: () => Promise<void>): Sharing {
  const { monitoring } = useServices();
  const [isBusy, setIsBusy] = useState(false);

  async function share(): Promise<void> {
    setIsBusy(true);
    // Lets the spinner reach the screen before a long report takes the thread.
    await new Promise(requestAnimationFrame);

    try {
      await makeAndShare();
    } catch (error) {
      monitoring.report(error);
      showToast(SHARING_FAILED);
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, start: () => void share() };
}
