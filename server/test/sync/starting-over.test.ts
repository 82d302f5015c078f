import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { aWorryRow } from '../support/rows';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

describe.each([
  ['a stale epoch', { epoch: randomUUID() }],
  ['a cursor ahead of the server', { cursor: Number.MAX_SAFE_INTEGER }],
])('%s', (_name, position) => {
  test('tells the phone to start over', async () => {
    const user = await server.signIn();

    expect(await user.sync(position)).toMatchObject({ startOver: true, cursor: 0, results: [] });
  });

  test('applies nothing', async () => {
    const user = await server.signIn();

    await user.sync({ ...position, changes: [aWorryRow()], preferences: { blurEnabled: false } });

    expect(await user.sync()).toMatchObject({ rows: [], preferences: { blurEnabled: true } });
  });
});

test('the position that the server gave is accepted', async () => {
  const user = await server.signIn();
  const { epoch, cursor } = await user.sync({ changes: [aWorryRow()] });

  expect((await user.sync({ epoch, cursor })).startOver).toBe(false);
});
