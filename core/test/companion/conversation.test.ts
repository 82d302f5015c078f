import { expect, test } from 'vitest';

import {
  awaitsReply,
  categoryStatistics,
  conversationToSend,
  HOUR,
  inChatOrder,
  isHelpPinned,
  nextMessageTime,
  unansweredMessages,
} from '../../src';
import { aFlaggedMessage, aMessage, aReply } from '../support/chat';
import { aResolvedWorry, aWorry, NOW, several } from '../support/worries';

test('only the last 20 messages are sent', () => {
  const chat = several(25, (index) => aMessage(`${index + 1}`));

  const { messages } = conversationToSend(chat, []);

  expect(messages).toEqual(several(20, (index) => ({ role: 'user', text: `${index + 6}` })));
});

test('a flagged message is never sent', () => {
  const { messages } = conversationToSend([aFlaggedMessage(), aMessage('Hello')], []);

  expect(messages).toEqual([{ role: 'user', text: 'Hello' }]);
});

test('the statistics are counts for each category in use', () => {
  const worries = [
    aWorry({ category: 'health' }),
    aWorry({ category: 'work' }),
    aResolvedWorry({ category: 'work' }),
    aResolvedWorry({ category: 'work', outcome: 'partial' }),
  ];

  expect(categoryStatistics(worries)).toEqual([
    { category: 'health', logged: 1, resolved: 0, falseAlarms: 0 },
    { category: 'work', logged: 3, resolved: 2, falseAlarms: 1 },
  ]);
});

test('everything since the last reply is unanswered', () => {
  const chat = [aMessage(), aReply(), aMessage(), aMessage()];

  expect(unansweredMessages(chat)).toEqual(chat.slice(2));
});

test.each([
  ['nothing', [], false],
  ["the user's message", [aMessage()], true],
  ['a reply', [aMessage(), aReply()], false],
  ['a flagged message', [aMessage(), aFlaggedMessage()], false],
])('whether a chat that ends in %s awaits a reply', (_, chat, expected) => {
  expect(awaitsReply(chat)).toBe(expected);
});

test('messages of the same moment have one order on every phone', () => {
  const [first, second] = several(2, () => aMessage('Hello', { createdAt: NOW }));

  expect(inChatOrder([first, second])).toEqual(inChatOrder([second, first]));
});

test('a new message goes last after the clock is put back', () => {
  expect(nextMessageTime([aMessage('Hello', { createdAt: NOW })], NOW - HOUR)).toBeGreaterThan(NOW);
});

test.each([
  ['2027-03-10T23:59:59+09:00', true],
  ['2027-03-11T00:00:00+09:00', false],
])("help stays pinned until midnight on the user's clock: at %s it is %s", (now, expected) => {
  const chat = [
    aFlaggedMessage({ createdAt: Date.parse('2027-03-10T01:00:00+09:00') }),
    aMessage(),
  ];

  expect(isHelpPinned(chat, Date.parse(now), 'Asia/Tokyo')).toBe(expected);
});
