import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../shell/account';
import { RequiresSubscription } from '../paywall/requires-subscription';
import { WorryFormScreen } from './form/worry-form-screen';
import { WORRY_DRAFT } from './worry-draft';

export function NewWorryScreen(): ReactNode {
  const { journal, local } = useAccount();

  return (
    <RequiresSubscription feature="newWorry">
      <WorryFormScreen
        title="New worry"
        local={local}
        storedDraft={WORRY_DRAFT}
        write={journal.logWorry}
        onSaved={({ id }) => router.replace(`/worries/${id}/saved`)}
      />
    </RequiresSubscription>
  );
}
