import type { Worry } from '@predictions/core';
import type { ReactNode } from 'react';

import { useAccount } from '../../../shell/account';
import { goBack } from '../../../shell/go-back';
import { useServices } from '../../../shell/services';
import { useSave } from '../../../shell/use-save';
import { List, ListRow } from '../../../ui/list';
import { noteDraft } from './note-draft';

export function DeleteWorryButton({ worry }: { worry: Worry }): ReactNode {
  const { dialogs } = useServices();
  const { journal, local } = useAccount();
  const save = useSave();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this worry?',
      message: "It leaves your scores and all of your phones. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;

    const isDeleted = save(() => {
      journal.deleteWorry(worry.id);
      local.remove(noteDraft(worry.id));
    });
    if (isDeleted) goBack();
  }

  return (
    <List>
      <ListRow
        destructive
        icon="trash-outline"
        title="Delete worry"
        onPress={() => void confirmAndDelete()}
      />
    </List>
  );
}
