import type { ToolSession } from '@predictions/core';
import type { ReactNode } from 'react';

import { useAccount } from '../../../shell/account';
import { goBack } from '../../../shell/go-back';
import { useServices } from '../../../shell/services';
import { useSave } from '../../../shell/use-save';
import { List, ListRow } from '../../../ui/list';
import { storedBookmark } from '../player/bookmark';

export function DeleteSessionButton({ session }: { session: ToolSession }): ReactNode {
  const { dialogs } = useServices();
  const { journal, local } = useAccount();
  const save = useSave();

  function deleteSession(): void {
    journal.deleteRecords('exerciseSession', [session.id]);

    const bookmark = storedBookmark(session.techniqueId);
    if (local.get(bookmark)?.session.id === session.id) local.remove(bookmark);
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this session?',
      message: "Its answers and ratings leave all of your phones. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });

    if (isConfirmed && save(deleteSession)) goBack();
  }

  return (
    <List>
      <ListRow
        destructive
        icon="trash-outline"
        title="Delete session"
        onPress={() => void confirmAndDelete()}
      />
    </List>
  );
}
