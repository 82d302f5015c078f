import { useContext } from 'react';

import { IsHiddenContext } from '../../ui/hideable';

/** True while the app lock covers the screens. They stay mounted under it. */
export function useIsLocked(): boolean {
  return useContext(IsHiddenContext);
}
