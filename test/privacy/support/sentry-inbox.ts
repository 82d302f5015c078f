import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

/** Takes Sentry's place on loopback, and keeps the text of every envelope. */
export async function openSentryInbox() {
  const envelopes = [];
  const server = createServer(async (request, response) => {
    const isZipped = request.headers['content-encoding'] === 'gzip';
    envelopes.push(await text(isZipped ? request.pipe(createGunzip()) : request));
    response.setHeader('connection', 'close').end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    envelopes,
    close: () => once(server.close(), 'close'),
  };
}
