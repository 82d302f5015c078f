import { randomUUID } from 'node:crypto';

import { auth } from '@googleapis/androidpublisher';
import { fastify } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';

import { createGoogleVerifier } from '../../../src/billing/google/google-verifier';

const PACKAGE = 'com.example.predictions';
const API = `/androidpublisher/v3/applications/${PACKAGE}`;
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'https://predictions.example.com/store-notifications/google',
  email: 'push@example.com',
  email_verified: true,
};
const googleKeys = await generateKeyPair('RS256');

/** A SubscriptionPurchaseV2, as the Play Developer API's reference describes it. */
export function aPlayPurchase({ state = 'ACTIVE', item = {}, fields = {} } = {}) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [
      {
        productId: 'predictions.weekly',
        expiryTime: '2100-01-01T00:00:00.123456789Z',
        latestSuccessfulOrderId: 'GPA.1234',
        ...item,
      },
    ],
    ...fields,
  };
}

/** The real verifier and Google's real client, with a Play Store on loopback that holds `purchase`. */
export async function aPlayStore(purchase = aPlayPurchase()) {
  const token = randomUUID();
  const books = {
    purchases: new Map<string, object>([[token, purchase]]),
    orderState: 'PROCESSED',
    isOurKeyRevoked: false,
    acknowledged: [] as string[],
    /** A status to answer with in place of the truth, by method. */
    failures: {} as Record<string, number>,
  };

  const google = fastify({ forceCloseConnections: true });
  google.addHook('onRequest', async (request, reply) => {
    const code = request.url.startsWith(API) && books.failures[request.method];
    if (code) await reply.status(code).send({ error: { code, message: request.url } });
  });
  google.addContentTypeParser('*', (_request, _body, done) => done(null));
  google.post('/token', (_request, reply) =>
    books.isOurKeyRevoked
      ? reply.status(400).send({ error: 'invalid_grant' })
      : { access_token: 'test' },
  );
  google.get('/certs', async () => ({ keys: [await exportJWK(googleKeys.publicKey)] }));
  google.get(`${API}/orders/GPA.1234`, () => ({ state: books.orderState }));
  google.get<{ Params: { token: string } }>(
    `${API}/purchases/subscriptionsv2/tokens/:token`,
    ({ params }, reply) => books.purchases.get(params.token) ?? reply.callNotFound(),
  );
  google.post<{ Params: { token: string } }>(
    `${API}/purchases/subscriptions/predictions.weekly/tokens/:token(.+)::acknowledge`,
    ({ params }, reply) => {
      books.acknowledged.push(params.token);
      return reply.status(204).send();
    },
  );
  const address = await google.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => google.close());

  const account = new auth.OAuth2({
    credentials: { refresh_token: 'test' },
    endpoints: { oauth2TokenUrl: `${address}/token` },
  });
  const verifier = createGoogleVerifier({
    packageName: PACKAGE,
    client: { rootUrl: address, auth: account },
    pushSigner: {
      keysUrl: `${address}/certs`,
      issuers: [PUSH_CLAIMS.iss],
      audiences: [PUSH_CLAIMS.aud],
      serviceAccount: PUSH_CLAIMS.email,
    },
  });

  return { verifier, token, books };
}

export async function pushHeaders(claims = {}, key = googleKeys.privateKey) {
  const exp = Math.round(Date.now() / 1000) + 3600;
  const token = await new SignJWT({ ...PUSH_CLAIMS, exp, ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);

  return { authorization: `Bearer ${token}` };
}

export function aPush(event: object) {
  const notification = { version: '1.0', packageName: PACKAGE, ...event };

  return { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } };
}
