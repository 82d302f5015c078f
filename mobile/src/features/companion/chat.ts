import {
  categoryStatistics,
  CHAT_TIMEOUT,
  type ChatMessage,
  type ConversationAnswer,
  conversationAnswerSchema,
  conversationToSend,
  inChatOrder,
  nextMessageTime,
  unansweredMessages,
} from '@predictions/core';

import type { Account } from '../../data/account';
import type { DataServices } from '../../data/services';

/** Writes throw when storage fails, and requests throw as `Api` does. */
export interface Chat {
  add(message: Omit<ChatMessage, 'id' | 'createdAt'>): void;
  /** Asks for a reply to the chat as it stands, and keeps the answer. */
  fetchReply(): Promise<ConversationAnswer>;
}

export function createChat(
  { api, journal, preferences }: Account,
  { clock, cryptography }: DataServices,
): Chat {
  function messages(): ChatMessage[] {
    return inChatOrder(journal.state.getState().records.chatMessage);
  }

  function add(message: Omit<ChatMessage, 'id' | 'createdAt'>): void {
    const createdAt = nextMessageTime(messages(), clock.now());
    journal.saveRecord('chatMessage', { ...message, id: cryptography.randomId(), createdAt });
  }

  async function fetchReply(): Promise<ConversationAnswer> {
    const sent = messages();
    // Someone who has hidden their scores must not hear them from the companion.
    const statistics = preferences.state.getState().scoresHidden
      ? []
      : categoryStatistics(journal.worries());

    const answer = await api.request({
      method: 'POST',
      path: '/chat',
      body: conversationToSend(sent, statistics),
      response: conversationAnswerSchema,
      timeout: CHAT_TIMEOUT,
    });

    // The chat may have been cleared while the answer was on its way.
    const answered = unansweredMessages(sent).filter(({ id }) => journal.has('chatMessage', id));
    if (answer.kind === 'crisis') {
      answered.forEach((message) =>
        journal.saveRecord('chatMessage', { ...message, flaggedCrisis: true }),
      );
    } else if (answered.length > 0) {
      add({
        role: 'assistant',
        text: answer.text,
        exercise: answer.exercise,
        flaggedCrisis: false,
      });
    }

    return answer;
  }

  return { add, fetchReply };
}
