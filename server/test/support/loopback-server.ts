import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { onTestFinished } from 'vitest';

/** Records each request and gives them all the same answer, until the running test ends. */
export async function loopbackServer({ status = 200, body = {} } = {}) {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: string }[] = [];

  const server = createServer(async (request, response) => {
    const { url: path, headers } = request;
    const content = headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request;
    requests.push({ path, headers, body: await text(content) });

    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return { address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
