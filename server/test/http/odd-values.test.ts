import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { aConversation } from '../companion/chatting';
import { anAddress, aPushToken } from '../reports/support/mailing';
import { aSealedRow, aWorryRow, resolved } from '../support/rows';
import { signInSubscriber } from '../support/subscriber';
import { startTestServer } from '../support/test-server';
import { aSignIn } from '../support/test-user';

const server = await startTestServer();
afterAll(server.stop);

const { kind, id, deleted, ...worry } = resolved(aWorryRow(), 'not');
const signIn = aSignIn({
  provider: 'apple',
  authorizationCode: 'code',
  lastAccountId: randomUUID(),
  inviteCode: 'ACDEFHJK',
});
const sync = {
  epoch: null,
  cursor: 0,
  changes: [aWorryRow(), aSealedRow()],
  preferences: { anxietyTypes: ['health'], blurEnabled: true },
  timeZone: 'Europe/London',
};

const GOOD_REQUESTS = [
  ['POST', '/auth/sign-in', signIn],
  ['POST', '/auth/refresh', { refreshToken: 'token', lastAccountId: randomUUID() }],
  ['PUT', '/account/key', { keyId: '0123456789abcdef', replaces: null }],
  ['POST', '/sync', sync],
  ['PUT', '/worries/w-01', worry],
  ['POST', '/purchases', { store: 'apple', receipt: `predictions.annual trial ${randomUUID()}` }],
  ['POST', '/chat', aConversation()],
  ['POST', '/chat', { kind: 'lesson', day: 4, category: 'work', hasKeyword: false }],
  ['POST', '/chat/reports', { text: 'A reply' }],
  ['POST', '/invitations/sent', { ids: [randomUUID()] }],
  ['POST', '/weekly-email/code', { address: anAddress() }],
  ['PUT', '/weekly-email', { code: '123456' }],
  ['PUT', '/push-token', { token: aPushToken() }],
] as const;

/** The path of every plain value in a body, such as ['changes', '0', 'id']. */
function fieldsOf(body): string[][] {
  if (typeof body !== 'object' || body === null) return [[]];

  return Object.keys(body).flatMap((key) => fieldsOf(body[key]).map((rest) => [key, ...rest]));
}

/** Copies of a body, each with one odd value in this field. */
function spoiled(body, [key, ...rest]: string[]) {
  if (key === undefined) {
    return [`${body}\0`, `${body}\ud83d`, 'x'.repeat(70_000), '', 1e308, 2 ** 31, -1, null, [], {}];
  }

  return spoiled(body[key], rest).map((odd) =>
    Object.assign(structuredClone(body), { [key]: odd }),
  );
}

const fields = GOOD_REQUESTS.flatMap(([method, url, body]) =>
  fieldsOf(body).map((path) => ({
    method,
    url,
    field: path.join('.'),
    bodies: spoiled(body, path),
  })),
);

async function answersTo({ method, url, bodies }) {
  const user = await signInSubscriber(server);

  return Promise.all(bodies.map((body) => user.request(method, url, body)));
}

test.each(fields)('an odd $field never makes $method $url fail', async (requests) => {
  const answers = await answersTo(requests);

  expect(Math.max(...answers.map(({ statusCode }) => statusCode))).toBeLessThan(500);
});

test.each(fields)('$method $url names $field when it finds it invalid', async (requests) => {
  const answers = await answersTo(requests);

  const refusals = answers
    .map(({ body }) => body)
    .filter((body) => /invalid_request|"refused"/.test(body));
  const name = requests.field.split('.').at(-1);
  expect(new Set(refusals.map((body) => body.includes(`${name}: `)))).toEqual(new Set([true]));
});
