import { z } from 'zod';

import { createTokenReader, type Platform } from '../../accounts/signed-tokens';
import { bearerToken } from '../../accounts/tokens';
import { RefusalError } from '../../http/refusal';
import { notFromTheStore, type ReceiptVerifier } from '../receipt-verifier';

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
  const readToken = createTokenReader(signer);

  return async ({ authorization, body }) => {
    const claims = await readToken(bearerToken(authorization));
    const isFromPubSub = claims?.email === signer.serviceAccount && claims.email_verified === true;
    if (!isFromPubSub) throw notFromTheStore();

    const notification = notificationIn(body);
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;

    return event?.purchaseToken ?? null;
  };
}

function notificationIn(push: unknown): z.infer<typeof notificationSchema> {
  try {
    const json = Buffer.from(pushSchema.parse(push).message.data, 'base64').toString();
    return notificationSchema.parse(JSON.parse(json));
  } catch (cause) {
    const message = 'message.data: Must be a Play notification in base64.';
    throw new RefusalError(400, 'invalid_request', message, { cause });
  }
}
