import { withDatabaseName } from '@predictions/dev-server/local-postgres';
import { expect, inject, test } from 'vitest';

import { serverForThisTest } from '../support/test-server';

const missingDatabase = withDatabaseName(inject('databaseUrl'), 'predictions_test_missing');

test('a server that reaches its database is ready', async () => {
  const { app } = await serverForThisTest();

  expect((await app.inject('/ready')).statusCode).toBe(200);
});

test('a server without its database is not ready', async () => {
  const { app } = await serverForThisTest({ databaseUrl: missingDatabase });

  expect((await app.inject('/ready')).statusCode).toBe(503);
});

test.each(['GET', 'HEAD'] as const)('%s /health needs no database', async (method) => {
  const { app } = await serverForThisTest({ databaseUrl: missingDatabase });

  expect((await app.inject({ method, url: '/health' })).statusCode).toBe(200);
});
