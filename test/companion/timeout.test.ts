import { SECOND } from '@predictions/core';
import { createChat } from '@predictions/mobile/src/features/companion/chat';
import { chatFailureFor } from '@predictions/mobile/src/features/companion/chat-failure';
import { aDevice, launch } from '@predictions/mobile/test/data/support/test-phone';
import { serverForThisTest } from '@predictions/server/test/support/test-server';
import { expect, onTestFinished, test, vi } from 'vitest';

async function aChatThatIsNeverAnswered() {
  const server = await serverForThisTest();
  const send = (request) =>
    request.url.endsWith('/chat') ? new Promise(() => {}) : fetch(request);
  const phone = await launch(aDevice({ serverUrl: await server.listen(), send }));
  await phone.app.signIn('google');
  await phone.account.sync.run();

  return createChat(phone.account, phone.device);
}

test.each([
  [19, 'waiting'],
  [20, 'unavailable'],
])('after %i seconds of silence the companion is %s', async (seconds, expected) => {
  const chat = await aChatThatIsNeverAnswered();
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const failure = chat.fetchReply().catch(chatFailureFor);

  await vi.advanceTimersByTimeAsync(seconds * SECOND);

  expect(await Promise.race([failure, 'waiting'])).toBe(expected);
});
