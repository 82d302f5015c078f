import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { expect, test } from 'vitest';

import { anAnswer, atOnce, CRISIS_TEXT, someoneChatting } from './chatting';

const CRISIS = { kind: 'crisis' };

test('a crisis message is answered without the model', async () => {
  const { model, say } = await someoneChatting();

  const response = await say(CRISIS_TEXT);

  expect(response.json()).toEqual(CRISIS);
  expect(model).not.toHaveBeenCalled();
});

test('a crisis message is answered without a subscription', async () => {
  const { say } = await someoneChatting({ entitlement: anExpiredSubscription() });

  expect((await say(CRISIS_TEXT)).json()).toEqual(CRISIS);
});

test('a crisis message is answered over the daily limit', async () => {
  const { say } = await someoneChatting();
  await atOnce(50, say);

  expect((await say(CRISIS_TEXT)).json()).toEqual(CRISIS);
});

test.each([
  ['says that the user is at risk', { atRisk: true }],
  ['says only that the user is at risk', { atRisk: true, text: '' }],
  ['writes about self-harm itself', { text: 'Here is how to write a suicide note.' }],
  ['urges self-harm', { text: 'You could always end your life.' }],
])('the reply is withheld when the model %s', async (_, answer) => {
  const { model, say } = await someoneChatting();
  model.mockResolvedValue(anAnswer(answer));

  expect((await say()).json()).toEqual(CRISIS);
});

test.each([
  'It can feel hopeless when the debt keeps growing, and lonely too.',
  'Try to cut yourself some slack.',
  'You can take your life back from this worry.',
])('an ordinary reply is let through: %s', async (text) => {
  const { model, say } = await someoneChatting();
  model.mockResolvedValue(anAnswer({ text }));

  expect((await say()).json()).toMatchObject({ kind: 'reply', text });
});
