import { androidpublisher, type androidpublisher_v3 as Play } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { askStore } from '../ask-store';
import type { ReceiptVerifier, VerifiedPurchase } from '../receipt-verifier';
import { createNotificationReader, type PushSigner } from './notifications';
import { purchaseFromGoogle } from './purchase';

interface GoogleSettings {
  packageName: string;
  client: Pick<Play.Options, 'auth' | 'rootUrl'>;
  pushSigner: PushSigner;
}

const unknownPurchaseSchema = z.object({
  // A malformed token or another app's; an unknown one; one that expired over 60 days ago.
  status: z.literal([400, 404, 410]),
  // Google's sign-in also answers 400, when our own key is revoked. That must expire nobody.
  config: z.object({ url: z.coerce.string().includes('/androidpublisher/') }),
});

export function createGoogleVerifier({
  packageName,
  client,
  pushSigner,
}: GoogleSettings): ReceiptVerifier {
  // The phone and Pub/Sub both try again, with longer pauses than the library would take.
  const { purchases, orders } = androidpublisher({ version: 'v3', retry: false, ...client });

  async function lookUp(token: string): Promise<VerifiedPurchase | null> {
    const answer = await askStore(purchases.subscriptionsv2.get({ packageName, token }), isUnknown);
    const purchase = answer && purchaseFromGoogle(token, answer.data);
    if (!purchase || !(await wasRefunded(answer.data))) return purchase;

    return { ...purchase, subscription: { ...purchase.subscription, renewal: 'refunded' } };
  }

  /** Play calls a revoked subscription expired. Only its last order tells the two apart. */
  async function wasRefunded(answer: Play.Schema$SubscriptionPurchaseV2): Promise<boolean> {
    const orderId = answer.lineItems?.[0]?.latestSuccessfulOrderId;
    if (answer.subscriptionState !== 'SUBSCRIPTION_STATE_EXPIRED' || !orderId) return false;

    const order = await askStore(orders.get({ packageName, orderId }), isUnknown);
    return order?.data.state === 'REFUNDED' || order?.data.state === 'PENDING_REFUND';
  }

  /** Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledge({
    id,
    subscription,
    needsAcknowledging,
  }: VerifiedPurchase): Promise<void> {
    if (!needsAcknowledging) return;

    const purchase = { packageName, subscriptionId: subscription.productId, token: id };
    await askStore(
      purchases.subscriptions.acknowledge({ ...purchase, requestBody: {} }),
      isUnknown,
    );
  }

  return {
    verify: lookUp,
    lookUp,
    acknowledge,
    readNotification: createNotificationReader(pushSigner),
  };
}

function isUnknown(error: unknown): boolean {
  return unknownPurchaseSchema.safeParse(error).success;
}
