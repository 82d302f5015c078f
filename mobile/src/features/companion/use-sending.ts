import { detectCrisis } from '@predictions/core';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';
import { showToast } from '../../ui/toast';
import { createChat } from './chat';
import { type ChatFailure, chatFailureFor } from './chat-failure';

const OFFLINE = "You're offline. The companion needs a connection, and your message is still here.";

/** What became of the last message sent since this screen opened. */
export type SendingStatus =
  | { kind: 'idle' | 'waiting' | 'crisis' }
  | { kind: 'reply'; text: string; messagesLeft: number }
  | { kind: 'failed'; failure: ChatFailure };

interface Sending {
  status: SendingStatus;
  /** Says whether the message is now in the chat, so that the box can be emptied. */
  send: (text: string) => boolean;
  retry: () => void;
}

export function useSending(): Sending {
  const services = useServices();
  const chat = createChat(useAccount(), services);
  const save = useSave();
  const [status, setStatus] = useState<SendingStatus>({ kind: 'idle' });
  // A second tap can come before the state above has changed.
  const isWaiting = useRef(false);

  function show(next: SendingStatus): void {
    isWaiting.current = next.kind === 'waiting';
    setStatus(next);
    // On a small phone the keyboard would hide most of the card or notice.
    if (next.kind === 'crisis' || next.kind === 'failed') Keyboard.dismiss();
  }

  function canAsk(): boolean {
    if (services.network.isOnline()) return !isWaiting.current;

    showToast(OFFLINE);
    return false;
  }

  async function ask(): Promise<void> {
    show({ kind: 'waiting' });

    try {
      show(await chat.fetchReply());
    } catch (error) {
      const failure = chatFailureFor(error);
      if (failure === 'unexpected') services.monitoring.report(error);
      show({ kind: 'failed', failure });
    }
  }

  function sendOrdinary(text: string): boolean {
    const isSaved = canAsk() && save(() => chat.add({ role: 'user', text, flaggedCrisis: false }));
    if (isSaved) void ask();

    return isSaved;
  }

  function answerWithHelp(text: string): boolean {
    const isSaved = save(() => chat.add({ role: 'user', text, flaggedCrisis: true }));
    show({ kind: 'crisis' });
    // The card is drawn from the saved message, and a full phone must not mean no help.
    if (!isSaved) router.navigate('/help');

    return isSaved;
  }

  return {
    status,
    send: (text) => (detectCrisis(text) ? answerWithHelp(text) : sendOrdinary(text)),
    retry() {
      if (canAsk()) void ask();
    },
  };
}
