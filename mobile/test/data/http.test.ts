import { expect, test, vi } from 'vitest';

import { UnreachableError } from '../../src/data/api/errors';
import { createHttp } from '../../src/data/api/http';
import { aDevice } from './support/test-phone';

const REQUEST = { method: 'GET', path: '/worries' } as const;

function aClientAnswered(response: Response) {
  return createHttp(aDevice({ send: () => Promise.resolve(response) }));
}

test('a refusal carries what the server said', async () => {
  const refusal = { code: 'too_many_requests', message: 'Slow down.' };
  const http = aClientAnswered(
    Response.json(refusal, { status: 429, headers: { 'retry-after': '30' } }),
  );

  await expect(http.send(REQUEST)).rejects.toMatchObject({
    ...refusal,
    status: 429,
    retryAfter: 30_000,
  });
});

test.each([
  ["a proxy's error page", new Response('<h1>Bad gateway</h1>', { status: 502 })],
  ["a proxy's 410", new Response('Gone', { status: 410 })],
  ['an answer that was cut short', new Response('{"rows":[')],
])('%s counts as no answer', async (_, response) => {
  await expect(aClientAnswered(response).send(REQUEST)).rejects.toThrow(UnreachableError);
});

test('an answer that stalls mid-body times out', async () => {
  const http = aClientAnswered(new Response(new ReadableStream()));

  await expect(http.send({ ...REQUEST, timeout: 1 })).rejects.toThrow(UnreachableError);
});

test('a failed request is not repeated behind the back of its caller', async () => {
  const send = vi.fn(() => Promise.reject(new TypeError('fetch failed')));

  await expect(createHttp(aDevice({ send })).send(REQUEST)).rejects.toThrow(UnreachableError);

  expect(send).toHaveBeenCalledOnce();
});

test('an answer that arrives after closing is dropped', async () => {
  const http = aClientAnswered(Response.json({}));
  const answer = http.send(REQUEST);

  http.close();

  await expect(answer).rejects.toThrow(UnreachableError);
});
