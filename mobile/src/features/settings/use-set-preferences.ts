import type { Preferences } from '@predictions/core';

import { useAccount } from '../../shell/account';
import { useSave } from '../../shell/use-save';

export function useSetPreferences(): (patch: Partial<Preferences>) => void {
  const { preferences } = useAccount();
  const save = useSave();

  return (patch) => save(() => preferences.update(patch));
}
