import { useCallback } from 'react';

import { showToast } from '../ui/toast';
import { useServices } from './services';

const SAVE_FAILED =
  "That couldn't be saved, but nothing was lost. Free some space on this phone and try again.";

/** Gives a function that makes a write, tells the user if it failed, and says whether it worked. */
export function useSave(): (write: () => void) => boolean {
  const { monitoring } = useServices();

  return useCallback(
    (write) => {
      try {
        write();
        return true;
      } catch (error) {
        monitoring.report(error);
        showToast(SAVE_FAILED);
        return false;
      }
    },
    [monitoring],
  );
}
