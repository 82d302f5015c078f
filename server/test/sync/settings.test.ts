import { DEFAULT_PREFERENCES } from '@predictions/core';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

test('a new account has the default preferences', async () => {
  const user = await server.signIn();

  expect((await user.sync()).preferences).toEqual(DEFAULT_PREFERENCES);
});

test('the answer already holds the preference that the request changed', async () => {
  const user = await server.signIn();

  const { preferences } = await user.sync({ preferences: { scoresHidden: true } });

  expect(preferences).toEqual({ ...DEFAULT_PREFERENCES, scoresHidden: true });
});

test('two phones that change different preferences both keep their change', async () => {
  const user = await server.signIn();

  await Promise.all([
    user.sync({ preferences: { blurEnabled: false } }),
    user.sync({ preferences: { anxietyTypes: ['health'] } }),
  ]);

  const { preferences } = await user.sync();
  expect(preferences).toMatchObject({ blurEnabled: false, anxietyTypes: ['health'] });
});

test.each([
  ['Asia/Kathmandu', 'asia/kathmandu'],
  ['ASIA/kathMANDU', 'asia/kathmandu'],
  ['Mars/Olympus_Mons', 'europe/london'],
  [undefined, 'europe/london'],
])('a sync from %s leaves the account in %s', async (timeZone, expected) => {
  const user = await server.signIn();
  await user.sync({ timeZone: 'Europe/London' });

  await user.sync({ timeZone, preferences: { blurEnabled: false } });

  const account = await server.database
    .selectFrom('users')
    .select('timeZone')
    .where('id', '=', user.accountId)
    .executeTakeFirstOrThrow();
  expect(account.timeZone).toBe(expected);
});
