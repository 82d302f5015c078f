import type { WorryDraft } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../../shell/account';
import { useServices } from '../../../shell/services';
import { useSave } from '../../../shell/use-save';
import { Button } from '../../../ui/button';
import { WORRY_DRAFT } from '../../worries/worry-draft';

/** Opens New Worry with an experiment's prediction filled in. */
export function LogPredictionButton({ draft }: { draft: WorryDraft }): ReactNode {
  const { dialogs } = useServices();
  const { local } = useAccount();
  const save = useSave();

  async function mayReplaceWaitingDraft(): Promise<boolean> {
    const { text, worst, best, likely } = local.get(WORRY_DRAFT);
    if ([text, worst, best, likely].every((words) => words.trim() === '')) return true;

    return dialogs.confirm({
      title: 'Replace your unsaved worry?',
      message:
        'You began another worry and have not saved it. This prediction would take its place.',
      confirmLabel: 'Replace',
      destructive: true,
    });
  }

  async function openAsWorry(): Promise<void> {
    if (!(await mayReplaceWaitingDraft())) return;

    if (save(() => local.set(WORRY_DRAFT, draft))) router.replace('/worries/new');
  }

  return <Button label="Log this prediction" onPress={() => void openAsWorry()} />;
}
