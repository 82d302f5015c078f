import { CATEGORIES } from '@predictions/core';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const { paths } = (await server.app.inject('/openapi.json')).json();
const METHODS = ['get', 'post', 'put', 'delete'] as const;
const routes = Object.keys(paths).flatMap((url) =>
  METHODS.filter((method) => paths[url][method]).map((method) => ({ method, url })),
);
const guardedRoutes = routes.filter(({ method, url }) => paths[url][method].security);

test('the description is made from the schemas that requests are checked against', () => {
  const { schema } = paths['/worries/{id}'].put.requestBody.content['application/json'];

  expect(schema.properties).toMatchObject({
    category: { enum: CATEGORIES },
    probability: { minimum: 0, maximum: 100, multipleOf: 5 },
  });
});

test('every route needs a session, unless it is listed here', () => {
  const openRoutes = routes.filter((route) => !guardedRoutes.includes(route));

  expect(openRoutes.map(({ url }) => url)).toEqual([
    '/health',
    '/ready',
    '/auth/sign-in',
    '/auth/refresh',
    '/store-notifications/{store}',
  ]);
});

test.each(guardedRoutes)('$method $url refuses a caller with no session', async (route) => {
  const response = await server.app.inject(route);

  expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
});
