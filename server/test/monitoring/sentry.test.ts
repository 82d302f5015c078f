import { expect, test } from 'vitest';

import { createSentryMonitor } from '../../src/monitoring/sentry-monitor';
import { loopbackServer } from '../support/loopback-server';
import { serverAfterPrivateTraffic } from '../support/private-traffic';

async function sentToSentry() {
  const sentry = await loopbackServer();
  const dsn = `${sentry.address.replace('//', '//key@')}/1`;
  const monitor = createSentryMonitor({ dsn, tracesSampleRate: 1 });

  const { secretsIn } = await serverAfterPrivateTraffic({ monitor });
  await monitor.close();

  const envelopes = sentry.requests.map((request) => request.body).join('\n');
  return {
    secrets: secretsIn(envelopes),
    items: envelopes.split('\n').map((line) => JSON.parse(line)),
  };
}

test('Sentry is sent nothing private from any request', async () => {
  const { secrets } = await sentToSentry();

  expect(secrets).toEqual([]);
});

test('the crash is the only error that Sentry hears of', async () => {
  const { items } = await sentToSentry();

  expect(items.flatMap((item) => item.exception?.values ?? [])).toMatchObject([
    {
      type: 'DatabaseError',
      value: '22P02',
      stacktrace: {
        frames: expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]),
      },
    },
  ]);
});

test('Sentry times a request by the pattern of its route', async () => {
  const { items } = await sentToSentry();

  const spans = items.flatMap((item) => item.items ?? []);

  expect(spans.map((span) => span.name)).toContain('PUT /worries/:id');
});
