import type { Subscription } from '@predictions/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { SignInButtons } from '../sign-in/sign-in-buttons';
import { UNVERIFIED_PURCHASE } from './remembered';
import { STORES } from './stores';
import { useAllows } from './use-allows';
import { useKnownEntitlement, useManageSubscription } from './use-subscription';

/** Tells someone who may be paying already why the app is locked, so that they do not buy twice. */
export function LockReason(): ReactNode {
  const entitlement = useKnownEntitlement();
  const unverified = useLocalValue(useAccount().local, UNVERIFIED_PURCHASE);
  const isSubscribed = useAllows('newWorry');

  if (isSubscribed) return null;
  if (unverified) return <CannotCheck />;

  switch (entitlement?.status) {
    case 'none':
      return null;
    case 'expired':
      return <Stopped {...entitlement} />;
    default:
      return <CannotCheck />;
  }
}

function CannotCheck(): ReactNode {
  const needsSignIn = useStore(useAccount().session.state).status === 'needsSignIn';
  const when = needsSignIn ? 'you sign in again' : 'this phone reaches our server';

  return (
    <Notice
      icon="cloud-offline-outline"
      title="We can't check your subscription"
      message={`If you have one, there's no need to buy again. It will unlock when ${when}.`}
    >
      {needsSignIn && <SignInButtons />}
    </Notice>
  );
}

function Stopped({ renewal, store }: Subscription): ReactNode {
  const manageSubscription = useManageSubscription();

  if (renewal !== 'payment_failed' && renewal !== 'paused') {
    return (
      <Notice
        title="Your subscription has ended"
        message="You can still read, resolve and export your worries, and use the exercises."
      />
    );
  }

  return (
    <Notice
      tone="attention"
      icon="card-outline"
      title={renewal === 'paused' ? 'Your subscription is paused' : "A payment didn't go through"}
      message={`There's no need to buy again. You can restart it in ${STORES[store].name}.`}
    >
      <Button label="Manage subscription" onPress={manageSubscription} />
    </Notice>
  );
}
