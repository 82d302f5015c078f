import { inChatOrder, isHelpPinned, periodAround } from '@predictions/core';
import type { ReactNode } from 'react';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';
import { IconButton } from '../../ui/button';
import { HELP_PINNED_UNTIL } from './help-pin';

const QUESTION = {
  title: 'Clear this chat?',
  message: "Every message is deleted, on all of your phones. This can't be undone.",
  confirmLabel: 'Clear',
  destructive: true,
};

export function ClearChatButton(): ReactNode {
  const { clock, dialogs } = useServices();
  const { journal, local } = useAccount();
  const save = useSave();

  function clear(): void {
    const messages = inChatOrder(journal.state.getState().records.chatMessage);
    const ids = messages.map(({ id }) => id);
    const now = clock.now();
    const zone = clock.timeZone();

    if (isHelpPinned(messages, now, zone)) {
      local.set(HELP_PINNED_UNTIL, periodAround(now, 'day', zone).end);
    }
    journal.deleteRecords('chatMessage', ids);
  }

  async function confirmAndClear(): Promise<void> {
    if (await dialogs.confirm(QUESTION)) save(clear);
  }

  return (
    <IconButton icon="trash-outline" label="Clear chat" onPress={() => void confirmAndClear()} />
  );
}
