import { PRODUCT_IDS } from '@predictions/core';
import { useCallback, useEffect, useState } from 'react';

import type { PlanOffer } from '../../device/store-offers';
import { type Services, useServices } from '../../shell/services';

interface Offers {
  /** Null while they load, and empty when the store gave none. */
  offers: PlanOffer[] | null;
  retry(): void;
}

export function useOffers(): Offers {
  const services = useServices();
  const [offers, setOffers] = useState<PlanOffer[] | null>(null);
  const retry = useCallback(() => setOffers(null), []);

  useEffect(() => {
    if (offers === null) void loadOffers(services).then(setOffers);

    return offers?.length === 0 ? services.network.onChange(retry) : undefined;
  }, [offers, services, retry]);

  return { offers, retry };
}

async function loadOffers({ store, network, monitoring }: Services): Promise<PlanOffer[]> {
  try {
    const offers = await store.offers();

    return PRODUCT_IDS.flatMap((id) => offers.filter((offer) => offer.productId === id));
  } catch (error) {
    if (network.isOnline()) monitoring.report(error);
    return [];
  }
}
