import { DateTime } from 'luxon';

import { groupByCategory } from '../scoring/categories';
import { type Scorable, scoreWorries } from '../scoring/score';
import { CATEGORIES, type Category } from '../worry/worry';
import type { ChatMessage } from './chat-message';
import { type CategoryStatistics, type Conversation, MAX_MESSAGES_SENT } from './protocol';

/** The oldest first, in an order that every phone agrees on. The functions below expect it. */
export function inChatOrder(messages: readonly ChatMessage[]): ChatMessage[] {
  return [...messages].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
}

/** A new message goes last, even when the clock has been put back. */
export function nextMessageTime(chat: readonly ChatMessage[], now: number): number {
  return Math.max(now, (chat.at(-1)?.createdAt ?? 0) + 1);
}

export function categoryStatistics(
  worries: readonly (Scorable & { category: Category })[],
): CategoryStatistics[] {
  const groups = groupByCategory(worries);

  return CATEGORIES.filter((category) => groups[category].length > 0).map((category) => {
    const { resolved = 0, falseAlarms = 0 } = scoreWorries(groups[category]) ?? {};

    return { category, logged: groups[category].length, resolved, falseAlarms };
  });
}

/** All that leaves the phone when the companion is asked for a reply. */
export function conversationToSend(
  chat: readonly ChatMessage[],
  statistics: CategoryStatistics[],
): Conversation {
  const messages = sendable(chat).map(({ role, text }) => ({ role, text }));

  return { kind: 'conversation', messages, statistics };
}

/** What the user has sent since the last reply. A risk answer could be about any of these. */
export function unansweredMessages(chat: readonly ChatMessage[]): ChatMessage[] {
  const sent = sendable(chat);
  const lastReply = sent.map(({ role }) => role).lastIndexOf('assistant');

  return sent.slice(lastReply + 1);
}

function sendable(chat: readonly ChatMessage[]): ChatMessage[] {
  return chat.filter(({ flaggedCrisis }) => !flaggedCrisis).slice(-MAX_MESSAGES_SENT);
}

/** Whether the last message got neither a reply nor the crisis card. */
export function awaitsReply(chat: readonly ChatMessage[]): boolean {
  const last = chat.at(-1);

  return last?.role === 'user' && !last.flaggedCrisis;
}

/** Help stays pinned for the rest of the day on which a message was flagged. */
export function isHelpPinned(chat: readonly ChatMessage[], now: number, zone: string): boolean {
  const flagged = chat.filter(({ flaggedCrisis }) => flaggedCrisis).at(-1);
  if (!flagged) return false;

  return flagged.createdAt >= DateTime.fromMillis(now, { zone }).startOf('day').toMillis();
}
