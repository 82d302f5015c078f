import { lessonTemplate } from '@predictions/core';
import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { expect, test } from 'vitest';

import { anAnswer, atOnce, fromUser, someoneChatting } from './chatting';

test('the model is given the built-in lesson to reword', async () => {
  const { askForLesson, lastPrompt } = await someoneChatting();
  const lesson = { day: 5, category: 'health', hasKeyword: true };

  await askForLesson(lesson);

  expect(lastPrompt().turns).toEqual([fromUser(lessonTemplate(lesson))]);
});

test('the wording comes back with its placeholder unfilled', async () => {
  const { model, askForLesson } = await someoneChatting();
  model.mockResolvedValue(anAnswer({ text: 'Notice {keyword} today.' }));

  const response = await askForLesson({ hasKeyword: true });

  expect(response.json()).toEqual({ kind: 'lesson', text: 'Notice {keyword} today.' });
});

test.each([
  ['drops the placeholder', true, 'Notice it today.'],
  ['invents a placeholder', false, 'Notice {keyword} today.'],
  ['is too long', false, 'a'.repeat(1201)],
  ['speaks of self-harm', false, 'Think about suicide.'],
])('wording that %s is a failure', async (_, hasKeyword, text) => {
  const { model, askForLesson } = await someoneChatting();
  model.mockResolvedValue(anAnswer({ text }));

  expect((await askForLesson({ hasKeyword })).json().code).toBe('companion_unavailable');
});

test('wording needs a subscription', async () => {
  const { askForLesson } = await someoneChatting({ entitlement: anExpiredSubscription() });

  expect((await askForLesson()).json().code).toBe('subscription_required');
});

test('eight lessons a day are worded', async () => {
  const { askForLesson } = await someoneChatting();

  expect(await atOnce(9, askForLesson)).toEqual({ 200: 8, 429: 1 });
});

test("a lesson uses none of the day's messages", async () => {
  const { askForLesson, say } = await someoneChatting();

  await askForLesson();

  expect((await say()).json().messagesLeft).toBe(49);
});
