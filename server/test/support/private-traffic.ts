import { sql } from 'kysely';

import type { Services } from '../../src/services';
import { aWorryRow } from './rows';
import { serverForThisTest } from './test-server';

const MARKER = 'private-marker';
const ADDRESS = '192.0.2.77';

/** A server that has had good, bad and crashing requests, with something private in every part. */
export async function serverAfterPrivateTraffic(overrides?: Partial<Services>) {
  const server = await serverForThisTest({ trustedProxies: ['127.0.0.1'], ...overrides });
  // PostgreSQL quotes the offending value in its error message.
  server.app.put('/crash/:id', () => sql`select ${MARKER}::integer`.execute(server.database));

  const user = await server.signIn({ identityToken: MARKER });
  const address = await server.listen();
  const headers = {
    ...user.headers,
    'content-type': 'application/json',
    'user-agent': MARKER,
    'x-forwarded-for': ADDRESS,
  };

  async function put(path: string, body = JSON.stringify(aWorryRow({ textEnc: MARKER }))) {
    const response = await fetch(`${address}${path}?q=${MARKER}`, { method: 'PUT', headers, body });
    await response.text();
  }

  await put(`/worries/${MARKER}`);
  await put(`/worries/${MARKER}`, `{${MARKER}`);
  await put(`/crash/${MARKER}`);
  await put(`/${MARKER}`);

  const secrets = [MARKER, ADDRESS, user.accountId, user.sessionToken, user.refreshToken];
  return { server, secretsIn: (text: string) => secrets.filter((secret) => text.includes(secret)) };
}
