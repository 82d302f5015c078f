import type { ReactNode } from 'react';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';
import { IconButton } from '../../ui/button';

const QUESTION = {
  title: 'Clear this chat?',
  message: "Every message is deleted, on all your phones. This can't be undone.",
  confirmLabel: 'Clear',
  destructive: true,
};

export function ClearChatButton(): ReactNode {
  const { dialogs } = useServices();
  const { journal } = useAccount();
  const save = useSave();

  async function clear(): Promise<void> {
    if (!(await dialogs.confirm(QUESTION))) return;

    const ids = journal.state.getState().records.chatMessage.map(({ id }) => id);
    save(() => journal.deleteRecords('chatMessage', ids));
  }

  return <IconButton icon="trash-outline" label="Clear chat" onPress={() => void clear()} />;
}
