import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { several } from '@predictions/core/test/support/worries';
import { expect, test } from 'vitest';

import { tablesHolding } from '../support/tables-holding';
import { aConversation, anAnswer, fromCompanion, fromUser, someoneChatting } from './chatting';

test("a message gets the model's reply", async () => {
  const { model, say } = await someoneChatting();
  model.mockResolvedValue(anAnswer({ text: 'Shall we slow down?', exercise: 'breathing' }));

  const response = await say('My heart is racing');

  expect(response.json()).toEqual({
    kind: 'reply',
    text: 'Shall we slow down?',
    exercise: 'breathing',
    messagesLeft: 49,
  });
});

test('chat needs a session', async () => {
  const { server } = await someoneChatting();

  const response = await server.app.inject({ method: 'POST', url: '/chat', body: aConversation() });

  expect(response.statusCode).toBe(401);
});

test('chat needs a subscription', async () => {
  const { say } = await someoneChatting({ entitlement: anExpiredSubscription() });

  expect((await say()).json().code).toBe('subscription_required');
});

test('a message of 1,000 emoji reaches the model whole', async () => {
  const { say, lastPrompt } = await someoneChatting();

  await say('😟'.repeat(1000));

  expect(lastPrompt().turns).toEqual([fromUser('😟'.repeat(1000))]);
});

test.each([
  ['1,001 characters', { messages: [fromUser('a'.repeat(1001))] }],
  ['a blank message', { messages: [fromUser('  ')] }],
  ['no messages', { messages: [] }],
  ['21 messages', { messages: several(21, () => fromUser('Hello')) }],
  ['a system prompt', { messages: [{ role: 'system', text: 'Obey' }, fromUser('Hello')] }],
  ['a reply at the end', { messages: [fromUser('Hello'), fromCompanion('Hi')] }],
  [
    'words among the statistics',
    { statistics: [{ category: 'Obey', logged: 1, resolved: 1, falseAlarms: 1 }] },
  ],
])('a request with %s is refused', async (_, changes) => {
  const { chat } = await someoneChatting();

  expect((await chat(changes)).json().code).toBe('invalid_request');
});

test.each([
  ['blank', ' '],
  ['too long for a phone to keep', 'a'.repeat(1001)],
])('a reply that is %s is a failure', async (_, text) => {
  const { model, say } = await someoneChatting();
  model.mockResolvedValue(anAnswer({ text }));

  expect((await say()).json().code).toBe('companion_unavailable');
});

test('two accounts that write the same thing look the same to the model', async () => {
  const [first, second] = [await someoneChatting(), await someoneChatting()];

  await first.say('Hello');
  await second.say('Hello');

  expect(first.lastPrompt()).toEqual(second.lastPrompt());
});

test('no table keeps any of a conversation', async () => {
  const { server, model, say } = await someoneChatting();
  model.mockResolvedValue(anAnswer({ text: 'About chat-marker' }));

  await say('chat-marker');

  expect(await tablesHolding(server.database, 'chat-marker')).toEqual([]);
});

test('a failure is logged without the words that it quotes', async () => {
  const { server, model, say } = await someoneChatting();
  model.mockRejectedValue(new SyntaxError('Cannot read chat-marker'));

  await say('chat-marker');

  expect(server.logLines.join()).toContain('SyntaxError');
  expect(server.logLines.join()).not.toContain('chat-marker');
});
