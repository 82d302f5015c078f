import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { Notice } from '../../ui/notice';
import { SignInButtons } from '../sign-in/sign-in-buttons';

export function SignInAgainNotice(): ReactNode {
  const { status } = useStore(useAccount().session.state);
  if (status !== 'needsSignIn') return null;

  return (
    <Notice
      icon="person-circle-outline"
      title="Please sign in again"
      message="Everything is still on this phone, and you can keep writing. Use the same account as before, and it will sync again."
    >
      <SignInButtons />
    </Notice>
  );
}
