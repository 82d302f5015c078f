import { randomUUID } from 'node:crypto';

import {
  type SignInRequest,
  signInResponseSchema,
  type SyncRequest,
  syncResponseSchema,
} from '@predictions/core';
import type { InjectOptions } from 'fastify';
import { expect } from 'vitest';

import type { App } from '../../src/http/app';

/** By default, for someone who has never signed in. */
export function aSignIn(overrides: Partial<SignInRequest> = {}): SignInRequest {
  return { provider: 'google', identityToken: randomUUID(), nonce: randomUUID(), ...overrides };
}

export async function signInTo(app: App, overrides: Partial<SignInRequest> = {}) {
  const body = aSignIn(overrides);
  const response = await app.inject({ method: 'POST', url: '/auth/sign-in', body });
  expect(response.statusCode, response.body).toBe(200);

  const session = signInResponseSchema.parse(response.json());
  const headers = { authorization: `Bearer ${session.sessionToken}` };

  function request(method: InjectOptions['method'], url: string, body?: object) {
    return app.inject({ method, url, headers, body });
  }

  async function sync(overrides: Partial<SyncRequest> = {}) {
    const body = { epoch: null, cursor: 0, changes: [], ...overrides };
    const response = await request('POST', '/sync', body);
    expect(response.statusCode, response.body).toBe(200);

    return syncResponseSchema.parse(response.json());
  }

  return { ...session, identityToken: body.identityToken, headers, request, sync };
}

export type TestUser = Awaited<ReturnType<typeof signInTo>>;
