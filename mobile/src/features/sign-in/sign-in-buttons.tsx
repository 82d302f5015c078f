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

  return (
    <>
      {hasFailed && (
        <Notice
          tone="attention"
          title="Sign-in failed"
          message="Nothing you wrote was lost. Please try again."
        />
      )}
      {auth.providers.map((provider) => (
        <Button
          key={provider}
          kind="ink"
          {...BUTTONS[provider]}
          busy={busyWith === provider}
          disabled={busyWith !== null}
          onPress={() => void signIn(provider)}
        />
      ))}
    </>
  );
}
