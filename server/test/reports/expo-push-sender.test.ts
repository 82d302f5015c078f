import { fastify } from 'fastify';
import { afterAll, expect, test, vi } from 'vitest';

import { createLog } from '../../src/monitoring/log';

const answer = vi.fn();
const expo = fastify().post('/--/api/v2/push/*', ({ body, headers }) => ({
  data: answer(body, headers.authorization),
}));
afterAll(() => expo.close());

// Expo's SDK reads its address once, as it loads.
vi.stubEnv('EXPO_BASE_URL', await expo.listen({ host: '127.0.0.1', port: 0 }));
const { createExpoPushSender } = await import('../../src/reports/push/expo-push-sender');

const TOKEN = 'ExponentPushToken[phone]';
const PUSH = { message: 'Your weekly report is ready', destination: { screen: 'weekly' } } as const;

function aSenderThatHears(data: unknown) {
  const logLines: string[] = [];
  const log = createLog({ write: (line) => logLines.push(line) });
  answer.mockReturnValue(data);

  return { ...createExpoPushSender('access-token', log), logLines };
}

function aFailure(error: string) {
  return {
    status: 'error',
    message: `"${TOKEN}" failed`,
    details: { error, expoPushToken: TOKEN },
  };
}

test('a push goes to Expo with where its tap leads', async () => {
  const sender = aSenderThatHears([{ status: 'ok', id: 'ticket' }]);

  await sender.send([TOKEN], PUSH);

  expect(answer.mock.lastCall).toMatchObject([
    [{ to: [TOKEN], body: PUSH.message, data: { screen: 'weekly' }, channelId: 'reminders' }],
    'Bearer access-token',
  ]);
});

test.each([
  [
    { status: 'queued', id: 'ticket' },
    { status: 'ok', id: 'ticket' },
  ],
  [{ status: 'deadToken' }, aFailure('DeviceNotRegistered')],
  [{ status: 'failed' }, aFailure('InvalidCredentials')],
])('a ticket can say %j', async (ticket, fromExpo) => {
  const sender = aSenderThatHears([fromExpo]);

  expect(await sender.send([TOKEN], PUSH)).toEqual([{ token: TOKEN, ...ticket }]);
});

test('only a push that has ended has a receipt', async () => {
  const sender = aSenderThatHears({ a: { status: 'ok' }, b: aFailure('DeviceNotRegistered') });

  expect(await sender.receipts(['a', 'b', 'on-its-way'])).toEqual([
    { ticketId: 'a', status: 'delivered' },
    { ticketId: 'b', status: 'deadToken' },
  ]);
});

test('a failure is logged without the token', async () => {
  const sender = aSenderThatHears([aFailure('InvalidCredentials')]);

  await sender.send([TOKEN], PUSH);

  expect(sender.logLines.join()).toContain('InvalidCredentials');
  expect(sender.logLines.join()).not.toContain(TOKEN);
});
