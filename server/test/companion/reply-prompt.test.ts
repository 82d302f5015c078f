import { CATEGORIES } from '@predictions/core';
import { several } from '@predictions/core/test/support/worries';
import { expect, test } from 'vitest';

import { replyPrompt } from '../../src/companion/reply-prompt';
import { aConversation, CRISIS_TEXT, fromCompanion, fromUser } from './chatting';

function turnsFor(...messages) {
  return replyPrompt(aConversation({ messages })).turns;
}

test('the statistics are described to the model', () => {
  const statistics = [{ category: 'work', logged: 9, resolved: 7, falseAlarms: 5 }];

  expect(replyPrompt(aConversation({ statistics })).instructions).toContain(
    'work: 9 logged, 7 resolved, 5 did not happen',
  );
});

test('an earlier crisis message that a phone let through is left out', () => {
  expect(turnsFor(fromUser(CRISIS_TEXT), fromUser('Hello'))).toEqual([fromUser('Hello')]);
});

test('messages in a row become one turn', () => {
  expect(turnsFor(fromUser('Hello'), fromUser('Anyone?'))).toEqual([fromUser('Hello\n\nAnyone?')]);
});

test('a reply cannot open the conversation', () => {
  expect(turnsFor(fromCompanion('Go on.'), fromUser('Hello'))).toEqual([fromUser('Hello')]);
});

test('the oldest messages are dropped to fit the budget', () => {
  const long = several(3, () => [
    fromCompanion('a'.repeat(1000)),
    fromUser('b'.repeat(1000)),
  ]).flat();

  expect(turnsFor(fromUser('Oldest'), ...long)).toEqual(long.slice(1));
});

test('the largest prompt stays within the 9,000 bytes that operators are told to allow', () => {
  const most = Number.MAX_SAFE_INTEGER;
  const { instructions, turns } = replyPrompt(
    aConversation({
      messages: several(20, () => fromUser('😟'.repeat(250))),
      statistics: CATEGORIES.map((category) => ({
        category,
        logged: most,
        resolved: most,
        falseAlarms: most,
      })),
    }),
  );

  expect(Buffer.byteLength(instructions + turns.map(({ text }) => text).join(''))).toBeLessThan(
    9000,
  );
});
