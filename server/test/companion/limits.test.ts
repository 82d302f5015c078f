import { once } from 'node:events';
import { request } from 'node:http';

import { DEV_LIMITS } from '@predictions/dev-server/dev-services';
import { expect, test, vi } from 'vitest';

import { signInSubscriber } from '../support/subscriber';
import { aConversation, atOnce, someoneChatting } from './chatting';

async function neverAnswer(_prompt, signal) {
  signal.throwIfAborted();
  await once(signal, 'abort');
  throw signal.reason;
}

async function someoneInTokyo() {
  const chatting = await someoneChatting();
  const moveTo = (time) => chatting.server.services.clock.moveTo(Date.parse(`${time}+09:00`));
  await chatting.user.sync({ timeZone: 'Asia/Tokyo' });

  return { ...chatting, moveTo };
}

test('of 60 messages sent at once, 50 are answered', async () => {
  const { say } = await someoneChatting();

  expect(await atOnce(60, say)).toEqual({ 200: 50, 429: 10 });
});

test("one user's messages do not count against another", async () => {
  const { server, say } = await someoneChatting();
  const other = await signInSubscriber(server);
  await say();

  const response = await other.request('POST', '/chat', aConversation());

  expect(response.json().messagesLeft).toBe(49);
});

test.each([
  ['2026-03-10T23:58', 48],
  ['2026-03-11T00:00', 49],
])("the count starts over at the user's own midnight: at %s, %i are left", async (time, left) => {
  const { say, moveTo } = await someoneInTokyo();
  moveTo('2026-03-10T01:00');
  await say();

  moveTo(time);

  expect((await say()).json().messagesLeft).toBe(left);
});

test('moving to a zone where it is yesterday does not start the count over', async () => {
  const { user, say, moveTo } = await someoneInTokyo();
  moveTo('2026-03-10T01:00');
  await say();

  await user.sync({ timeZone: 'America/Los_Angeles' });

  expect((await say()).json().messagesLeft).toBe(48);
});

test('a failed call is not counted', async () => {
  const { model, say } = await someoneChatting();
  model.mockRejectedValueOnce(new Error('Down'));
  await say();

  expect((await say()).json().messagesLeft).toBe(49);
});

test("yesterday's failed call is not taken off today's count", async () => {
  const { model, say, moveTo } = await someoneInTokyo();
  moveTo('2026-03-10T23:58');
  model.mockImplementationOnce(async () => {
    moveTo('2026-03-11T00:00');
    await say();
    throw new Error('Down');
  });
  await say();

  expect((await say()).json().messagesLeft).toBe(48);
});

test('a model that never answers is given up on', async () => {
  const { model, say } = await someoneChatting({ limits: { ...DEV_LIMITS, modelTimeout: 1 } });
  model.mockImplementation(neverAnswer);

  expect((await say()).json().code).toBe('companion_unavailable');
});

test('the model is stopped when the phone hangs up', async () => {
  const { server, user, model } = await someoneChatting();
  const phone = new AbortController();
  model.mockImplementation((prompt, signal) => {
    phone.abort();
    return neverAnswer(prompt, signal);
  });

  const headers = { ...user.headers, 'content-type': 'application/json' };
  const call = request(`${await server.listen()}/chat`, {
    method: 'POST',
    headers,
    signal: phone.signal,
  });
  await once(call.end(JSON.stringify(aConversation())), 'error');

  await vi.waitFor(() => expect(model.mock.lastCall[1].aborted).toBe(true), { timeout: 10_000 });
});

test('failed calls still count toward the limit for a minute', async () => {
  const { model, say } = await someoneChatting({
    limits: { ...DEV_LIMITS, chatsPerMinutePerAccount: 2 },
  });
  model.mockRejectedValue(new Error('Down'));

  expect(await atOnce(3, say)).toEqual({ 503: 2, 429: 1 });
});
