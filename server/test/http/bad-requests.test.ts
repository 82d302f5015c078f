import { MAX_CHANGES_PER_SYNC, MAX_SYNC_BODY_BYTES } from '@predictions/core';
import { afterAll, expect, test } from 'vitest';

import { MAX_BODY_BYTES } from '../../src/limits';
import { aWorryRow } from '../support/rows';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);
const user = await server.signIn();

function post(url: string, body: string, type = 'application/json') {
  const headers = { ...user.headers, 'content-type': type };

  return server.app.inject({ method: 'POST', url, headers, body });
}

function aSync(overrides: object) {
  return JSON.stringify({ epoch: null, cursor: 0, changes: [], ...overrides });
}

test.each([
  ['body', ''],
  ['body', '{"cursor": '],
  ['body', '[]'],
  ['body', '{"__proto__": {"cursor": 0}}'],
  ['cursor', aSync({ cursor: -1 })],
  ['changes', aSync({ changes: Array(MAX_CHANGES_PER_SYNC + 1).fill(aWorryRow()) })],
  ['preferences.blurEnabled', aSync({ preferences: { blurEnabled: 'no' } })],
  ['preferences.anxietyTypes', aSync({ preferences: { anxietyTypes: Array(900_000).fill(0) } })],
])('a bad %s gets a 400 that names it', async (field, body) => {
  const response = await post('/sync', body);

  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(`^${field}: `),
  });
});

test.each([
  ['/sync', MAX_SYNC_BODY_BYTES],
  ['/auth/sign-in', MAX_BODY_BYTES],
])('%s refuses a body over %i bytes', async (url, limit) => {
  const response = await post(url, ' '.repeat(limit + 1));

  expect(response.statusCode).toBe(413);
  expect(response.json().message).toBe(`body: Must be at most ${limit} bytes.`);
});

test('a deeply nested change is refused like any other bad record', async () => {
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);

  const response = await post('/sync', `{"epoch": null, "cursor": 0, "changes": [${nested}]}`);

  expect(response.json().results).toMatchObject([{ status: 'refused' }]);
});

test('a body that is not JSON is refused', async () => {
  const response = await post('/sync', '<sync/>', 'application/xml');

  expect([response.statusCode, response.json().code]).toEqual([415, 'invalid_request']);
});

test.each([
  ['/nowhere', 404, 'not_found'],
  ['/worries/%ff', 400, 'invalid_request'],
])('%s is refused with %i %s', async (url, status, code) => {
  const response = await user.request('DELETE', url);

  expect([response.statusCode, response.json().code]).toEqual([status, code]);
});
