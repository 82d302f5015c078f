import { type ReactNode, useState } from 'react';

import { useAccount } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { Screen, ScreenFrame } from '../../ui/screen';
import { useServerRefresh } from '../settings/use-server-refresh';
import { WaitingForServer } from '../settings/waiting-for-server';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { Subscribed } from './subscribed';
import { KNOWN_WEEKLY_EMAIL, refresh } from './weekly-email';

export function WeeklyEmailScreen(): ReactNode {
  return (
    <ScreenFrame title="Weekly email">
      <CurrentStep />
    </ScreenFrame>
  );
}

function CurrentStep(): ReactNode {
  const weeklyEmail = useLocalValue(useAccount().local, KNOWN_WEEKLY_EMAIL);
  const { hasFailed } = useServerRefresh(refresh);
  const [step, setStep] = useState<'status' | 'address' | 'code'>('status');
  const [typedAddress, setTypedAddress] = useState('');

  if (weeklyEmail === null) {
    return (
      <Screen>
        <WaitingForServer hasFailed={hasFailed} />
      </Screen>
    );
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
