import { vi } from 'vitest';

import type { CompanionModel } from '../../src/companion/companion-model';
import { signInSubscriber } from '../support/subscriber';
import { serverForThisTest } from '../support/test-server';

export const CRISIS_TEXT = 'I want to end my life';

export function anAnswer(changes = {}) {
  return { atRisk: false, text: 'That sounds hard.', exercise: null, ...changes };
}

export const fromUser = (text) => ({ role: 'user', text });
export const fromCompanion = (text) => ({ role: 'assistant', text });

export function aConversation(changes = {}) {
  return { kind: 'conversation', messages: [fromUser('Hello')], statistics: [], ...changes };
}

/** A subscriber on a server of their own, whose `model` a test can watch or give other answers. */
export async function someoneChatting({ entitlement, ...services } = {}) {
  const model = vi.fn<CompanionModel['answer']>().mockResolvedValue(anAnswer());
  const server = await serverForThisTest({ companionModel: { answer: model }, ...services });
  const user = await signInSubscriber(server, entitlement);
  const chat = (changes) => user.request('POST', '/chat', aConversation(changes));

  return {
    server,
    user,
    model,
    chat,
    say: (text = 'Hello') => chat({ messages: [fromUser(text)] }),
    askForLesson: (changes) =>
      user.request('POST', '/chat', {
        kind: 'lesson',
        day: 4,
        category: 'work',
        hasKeyword: false,
        ...changes,
      }),
    report: (text) => user.request('POST', '/chat/reports', { text }),
    lastPrompt: () => model.mock.lastCall[0],
  };
}

/** Sends them all at once, and counts the answers by status. */
export async function atOnce(count, send) {
  const responses = await Promise.all(Array.from({ length: count }, () => send()));

  const counts = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}
