import { expect, test } from 'vitest';

import { createLog } from '../../src/monitoring/log';
import { serverAfterPrivateTraffic } from '../support/private-traffic';

test('the log holds nothing private from any request', async () => {
  const { server, secretsIn } = await serverAfterPrivateTraffic();

  expect(secretsIn(server.logLines.join())).toEqual([]);
});

test('a request is logged by the pattern of its route', async () => {
  const { server } = await serverAfterPrivateTraffic();

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'PUT', route: '/worries/:id', status: 200 }),
  );
});

test('a crash is logged with enough to find it', async () => {
  const { server } = await serverAfterPrivateTraffic();

  const { err } = server.logLines.map((line) => JSON.parse(line)).find((entry) => entry.err);

  expect(err).toEqual({
    type: 'DatabaseError',
    code: '22P02',
    frames: expect.arrayContaining([expect.stringContaining('executeQuery')]),
  });
});

test.each([
  ['in its message', new Error('my-fear')],
  ['in its cause', new Error('Failed.', { cause: new Error('my-fear') })],
  ['in a property', Object.assign(new Error('Failed.'), { rejected: ['my-fear'] })],
  ['in a line that looks like a frame', new Error('I will freeze\n    at the my-fear meeting')],
  ['in place of an error', 'my-fear'],
])('an error logs no text %s', (_where, err) => {
  const lines: string[] = [];

  createLog({ write: (line) => lines.push(line) }).error({ err });

  expect(lines).toEqual([expect.not.stringContaining('my-fear')]);
});
