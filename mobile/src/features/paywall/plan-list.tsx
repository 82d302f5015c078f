import type { ReactNode } from 'react';

import type { PlanOffer } from '../../device/store-offers';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { Loading } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { PlanCard } from './plan-card';
import { STORES } from './stores';

interface Props {
  offers: PlanOffer[] | null;
  chosen: PlanOffer | undefined;
  onChoose: (offer: PlanOffer) => void;
  onRetry: () => void;
}

export function PlanList({ offers, chosen, onChoose, onRetry }: Props): ReactNode {
  const storeName = STORES[useServices().store.id].name;

  if (offers === null) return <Loading message={`Asking ${storeName} for its prices`} />;

  if (offers.length === 0) {
    return (
      <Notice
        tone="attention"
        icon="cloud-offline-outline"
        title="The plans didn't load"
        message={`We couldn't reach ${storeName}. Check your connection and try again.`}
      >
        <Button label="Try again" onPress={onRetry} />
      </Notice>
    );
  }

  return (
    <Column>
      <Column gap="sm" role="radiogroup" aria-label="Plan">
        {offers.map((offer) => (
          <PlanCard
            key={offer.productId}
            offer={offer}
            chosen={offer === chosen}
            onPress={() => onChoose(offer)}
          />
        ))}
      </Column>
      <Text variant="caption" color="muted">
        It renews by itself. To stop it, cancel in {storeName} at least 24 hours before the next
        payment. You keep everything you wrote.
      </Text>
    </Column>
  );
}
