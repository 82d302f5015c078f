import {
  DAY,
  type Entitlement,
  NO_ENTITLEMENT,
  type Subscription,
  toIsoTime,
} from '@predictions/core';
import { useAccountIfSignedIn } from '@predictions/mobile/src/shell/phone';
import { useServices } from '@predictions/mobile/src/shell/services';
import { Button } from '@predictions/mobile/src/ui/button';
import { ChoiceChips, type Option } from '@predictions/mobile/src/ui/chips';
import { Row } from '@predictions/mobile/src/ui/layout';
import { Section } from '@predictions/mobile/src/ui/section';
import { showToast } from '@predictions/mobile/src/ui/toast';
import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { DevSettings } from '../dev-settings';
import { setEntitlement } from '../set-entitlement';
import type { PaymentAnswer } from '../stand-ins/store';

type Standing = Pick<Subscription, 'status' | 'renewal'>;

const STANDINGS: Record<string, Standing | null> = {
  'Never subscribed': null,
  Trial: { status: 'trial', renewal: 'automatic' },
  Active: { status: 'active', renewal: 'automatic' },
  Cancelled: { status: 'active', renewal: 'cancelled' },
  'Grace period': { status: 'active', renewal: 'payment_failed' },
  'On hold': { status: 'expired', renewal: 'payment_failed' },
  Paused: { status: 'expired', renewal: 'paused' },
  Expired: { status: 'expired', renewal: 'cancelled' },
  Refunded: { status: 'expired', renewal: 'refunded' },
};

const PAYMENT_ANSWERS: Option<PaymentAnswer>[] = [
  { value: 'approve', label: 'Goes through' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'defer', label: 'Stays pending' },
  { value: 'fail', label: 'Fails' },
];

interface Props {
  settings: StoreApi<DevSettings>;
  onSet: () => void;
}

export function SubscriptionControls({ settings, onSet }: Props): ReactNode {
  const { clock } = useServices();
  const account = useAccountIfSignedIn();
  const { paymentAnswer } = useStore(settings);

  function choose(standing: Standing | null): void {
    if (!account) return;

    setEntitlement(account, clock, entitlementWith(standing, clock.now())).catch(() =>
      showToast('The dev server did not answer.'),
    );
    onSet();
  }

  return (
    <Section title="Subscription" detail={account ? undefined : 'Sign in first'}>
      <Row wrap gap="sm">
        {Object.entries(STANDINGS).map(([label, standing]) => (
          <Button
            key={label}
            kind="secondary"
            label={label}
            disabled={!account}
            onPress={() => choose(standing)}
          />
        ))}
      </Row>
      <ChoiceChips
        label="The next purchase"
        options={PAYMENT_ANSWERS}
        value={paymentAnswer}
        onChange={(answer) => settings.setState({ paymentAnswer: answer })}
      />
    </Section>
  );
}

function entitlementWith(standing: Standing | null, now: number): Entitlement {
  if (standing === null) return NO_ENTITLEMENT;

  const expiresAt = toIsoTime(standing.status === 'expired' ? now - DAY : now + 7 * DAY);
  return { ...standing, store: 'apple', productId: 'predictions.weekly', expiresAt };
}
