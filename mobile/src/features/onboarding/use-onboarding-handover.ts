import { useLayoutEffect } from 'react';

import type { Account } from '../../data/account';
import type { LocalValues } from '../../data/local-values';
import { useAccount } from '../../shell/account';
import { usePhone } from '../../shell/phone';
import { useSave } from '../../shell/use-save';
import { WORRY_DRAFT } from '../worries/worry-draft';
import { CHOSEN_ANXIETY_TYPES, FIRST_WORRY, FIRST_WORRY_DRAFT } from './answers';

/** Moves onboarding's answers into the account that has just been opened. */
export function useOnboardingHandover(): void {
  const { local } = usePhone();
  const account = useAccount();
  const save = useSave();

  useLayoutEffect(() => {
    save(() => handOver(local, account));
  }, [save, local, account]);
}

/** Safe to repeat after a kill: the worry has its final id, and the answers are removed last. */
function handOver(onboarding: LocalValues, account: Account): void {
  const firstWorry = onboarding.get(FIRST_WORRY);
  const anxietyTypes = onboarding.get(CHOSEN_ANXIETY_TYPES);
  const draft = onboarding.get(FIRST_WORRY_DRAFT);

  if (firstWorry !== null) account.journal.logWorry(firstWorry);
  if (anxietyTypes.length > 0) account.preferences.update({ anxietyTypes });
  if (draft.text !== '') account.local.set(WORRY_DRAFT, draft);

  onboarding.remove(FIRST_WORRY);
  onboarding.remove(CHOSEN_ANXIETY_TYPES);
  onboarding.remove(FIRST_WORRY_DRAFT);
}
