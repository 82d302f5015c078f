import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

import type { Platform } from '../../accounts/identity-verifier';
import { notFromTheStore, type ReceiptVerifier, storeUnavailable } from '../receipt-verifier';

/** Who signs Pub/Sub's pushes. */
export interface PushSigner extends Platform {
  /** Anyone can get a token from Google for any audience, so this is what proves the sender. */
  serviceAccount: string;
}

const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const eventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: eventSchema,
  voidedPurchaseNotification: eventSchema,
});

export function createNotificationReader(signer: PushSigner): ReceiptVerifier['readNotification'] {
  const keys = createRemoteJWKSet(new URL(signer.keysUrl));

  async function isFromPubSub(token: string): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(token, keys, {
        algorithms: ['RS256'],
        issuer: signer.issuers,
        audience: signer.audiences,
        requiredClaims: ['exp'],
      });

      return payload.email === signer.serviceAccount && payload.email_verified === true;
    } catch (error) {
      if (error instanceof errors.JOSEError) return false;
      throw storeUnavailable(error);
    }
  }

  return async ({ authorization, body }) => {
    const token = authorization?.replace(/^Bearer /, '');
    if (!token || !(await isFromPubSub(token))) throw notFromTheStore();

    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    const notification = notificationSchema.parse(JSON.parse(json));
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;

    return event?.purchaseToken ?? null;
  };
}
