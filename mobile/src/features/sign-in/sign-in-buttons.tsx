import type { IdentityProvider } from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { usePhone } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Notice } from '../../ui/notice';

const BUTTONS: Record<IdentityProvider, { label: string; icon: IconName }> = {
  apple: { label: 'Sign in with Apple', icon: 'logo-apple' },
  google: { label: 'Sign in with Google', icon: 'logo-google' },
};

export function SignInButtons({ inviteCode }: { inviteCode?: string }): ReactNode {
  const { auth } = useServices();
  const phone = usePhone();
  const [busyWith, setBusyWith] = useState<IdentityProvider | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function signIn(provider: IdentityProvider): Promise<void> {
    setHasFailed(false);
    setBusyWith(provider);
    const result = await phone.signIn(provider, { inviteCode });
    setBusyWith(null);
    setHasFailed(result === 'failed');
  }

  function buttonFor(provider: IdentityProvider): ReactNode {
    const SystemButton = auth.systemButtons[provider];
    const onPress = (): void => void signIn(provider);
    const isBusy = busyWith === provider;

    // The system's button can show neither that it is busy nor that it is disabled.
    if (SystemButton && busyWith === null) return <SystemButton key={provider} onPress={onPress} />;

    return (
      <Button
        key={provider}
        kind="ink"
        {...BUTTONS[provider]}
        busy={isBusy}
        disabled={busyWith !== null}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      {hasFailed && (
        <Notice
          tone="attention"
          title="Sign-in failed"
          message="Nothing you wrote was lost. Please try again."
        />
      )}
      {auth.providers.map(buttonFor)}
    </>
  );
}
