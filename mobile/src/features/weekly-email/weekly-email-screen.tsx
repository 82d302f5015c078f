import { type ReactNode, useState } from 'react';

import { EmptyState, Loading } from '../../ui/empty-state';
import { Screen, ScreenFrame } from '../../ui/screen';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { Subscribed } from './subscribed';
import { useWeeklyEmail } from './use-weekly-email';

export function WeeklyEmailScreen(): ReactNode {
  return (
    <ScreenFrame title="Weekly email">
      <CurrentStep />
    </ScreenFrame>
  );
}

function CurrentStep(): ReactNode {
  const { weeklyEmail, hasFailed } = useWeeklyEmail();
  const [step, setStep] = useState<'status' | 'address' | 'code'>('status');
  const [typedAddress, setTypedAddress] = useState('');

  if (weeklyEmail === null) {
    return <Screen>{hasFailed ? <NoConnection /> : <Loading message="One moment" />}</Screen>;
  }

  if (step === 'code') {
    return (
      <CodeStep
        address={typedAddress}
        onConfirmed={() => setStep('status')}
        onChangeAddress={() => setStep('address')}
      />
    );
  }

  if (step === 'status' && weeklyEmail.address !== null) {
    return <Subscribed address={weeklyEmail.address} onChangeAddress={() => setStep('address')} />;
  }

  return (
    <AddressStep address={typedAddress} onChange={setTypedAddress} onSent={() => setStep('code')} />
  );
}

function NoConnection(): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This needs a connection"
      message="We can't reach our server just now. This page will open as soon as we can."
    />
  );
}
