import { CATEGORIES } from '@predictions/core';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const { paths } = (await server.app.inject('/openapi.json')).json();
const METHODS = ['get', 'post', 'put', 'delete'] as const;
const guardedRoutes = Object.keys(paths).flatMap((url) =>
  METHODS.filter((method) => paths[url][method]?.security).map((method) => ({ method, url })),
);

test('the description is made from the schemas that requests are checked against', () => {
  const { schema } = paths['/worries/{id}'].put.requestBody.content['application/json'];

  expect(schema.properties).toMatchObject({
    category: { enum: CATEGORIES },
    probability: { minimum: 0, maximum: 100, multipleOf: 5 },
  });
});

test('the description says which routes need a session', () => {
  expect(guardedRoutes).toContainEqual({ method: 'post', url: '/sync' });
  expect(guardedRoutes).not.toContainEqual({ method: 'post', url: '/auth/sign-in' });
});

test.each(guardedRoutes)('$method $url refuses a caller with no session', async (route) => {
  const response = await server.app.inject(route);

  expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
});
