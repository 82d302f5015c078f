import swagger from '@fastify/swagger';
import { refusalSchema } from '@predictions/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { App } from './app';

/** Describes every route added after it, from the schemas that the route is checked against. */
export async function serveOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Anxiety Prediction Tracker', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, ...route }) {
      const response = Object.assign({ default: refusalSchema }, schema.response);

      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
