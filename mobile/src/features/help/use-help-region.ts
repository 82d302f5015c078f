import { type HelpRegion, helpRegionFor, helpRegionSchema } from '@predictions/core';
import { useContext, useState, useSyncExternalStore } from 'react';

import type { LocalValue } from '../../data/local-values';
import { PhoneContext } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';

const CHOSEN_REGION: LocalValue<HelpRegion | null> = {
  key: 'helpRegion',
  schema: helpRegionSchema.nullable(),
  fallback: null,
};

function neverChanges(): () => void {
  return () => undefined;
}

/**
 * The region that the user chose, or else the phone's. A choice takes effect even when it cannot be
 * kept, because the phone is full or its files did not open.
 */
export function useHelpRegion(): [HelpRegion, (region: HelpRegion) => void] {
  const { region } = useServices();
  const local = useContext(PhoneContext)?.local;
  const save = useSave();
  const kept = useSyncExternalStore(local?.subscribe ?? neverChanges, () =>
    local?.get(CHOSEN_REGION),
  );
  const [unkept, setUnkept] = useState<HelpRegion | null>(null);

  function choose(next: HelpRegion): void {
    const isKept = local !== undefined && save(() => local.set(CHOSEN_REGION, next));
    setUnkept(isKept ? null : next);
  }

  return [unkept ?? kept ?? helpRegionFor(region.countryCode()), choose];
}
