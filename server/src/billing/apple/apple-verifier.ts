import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { Subscription } from '@predictions/core';
import { z } from 'zod';

import { askStore } from '../ask-store';
import {
  notFromTheStore,
  type ReceiptVerifier,
  type StoreNotification,
  type VerifiedPurchase,
} from '../receipt-verifier';
import { subscriptionFromApple } from './subscription';

export interface AppleSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKeyPem: string;
  rootCertificates: Buffer[];
  /** Whether to ask Apple if a signing certificate was revoked. Only Apple's own can pass. */
  checksCertificatesOnline: boolean;
}

interface AppleEnvironment {
  name: Environment;
  signatures: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

// App Review buys in the sandbox, against the production server. The library's two other
// environments skip every signature check.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const UNKNOWN_PURCHASE: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

const notificationSchema = z.object({ signedPayload: z.string() });

export function createAppleVerifier(
  settings: AppleSettings,
  ApiClient = AppStoreServerAPIClient,
): ReceiptVerifier {
  const { bundleId, appId, issuerId, keyId, privateKeyPem, rootCertificates } = settings;
  const isOnline = settings.checksCertificatesOnline;
  const environments: AppleEnvironment[] = ENVIRONMENTS.map((name) => ({
    name,
    signatures: new SignedDataVerifier(rootCertificates, isOnline, name, bundleId, appId),
    api: new ApiClient(privateKeyPem, keyId, issuerId, bundleId, name),
  }));

  /** A signed transaction stays valid after a refund, so it only tells us what to ask about. */
  async function verify(receipt: string): Promise<VerifiedPurchase | null> {
    const id = await purchaseIdIn(receipt);

    return id === null ? null : lookUp(id);
  }

  /** Such as "Sandbox:2000000123", since a purchase can be looked up only where it was made. */
  async function purchaseIdIn(signed: string): Promise<string | null> {
    for (const { name, signatures } of environments) {
      const transaction = await askStore(
        signatures.verifyAndDecodeTransaction(signed),
        isRejection,
      );
      if (transaction) return `${name}:${transaction.originalTransactionId}`;
    }

    return null;
  }

  async function lookUp(id: string): Promise<VerifiedPurchase | null> {
    const [name, originalTransactionId] = id.split(':');
    const environment = environments.find((candidate) => candidate.name === name);
    if (!environment || !originalTransactionId) return null;

    const subscription = await askStore(
      fetchSubscription(environment, originalTransactionId),
      isUnknownPurchase,
    );
    return subscription && { id, subscription };
  }

  async function readNotification({ body }: StoreNotification): Promise<string | null> {
    const signed = notificationSchema.safeParse(body).data?.signedPayload;
    if (signed === undefined) throw notFromTheStore();

    for (const { signatures } of environments) {
      const payload = await askStore(signatures.verifyAndDecodeNotification(signed), isRejection);
      if (!payload) continue;

      const transaction = payload.data?.signedTransactionInfo;
      return transaction === undefined ? null : purchaseIdIn(transaction);
    }

    throw notFromTheStore();
  }

  return { verify, lookUp, readNotification };
}

async function fetchSubscription(
  { api, signatures }: AppleEnvironment,
  originalTransactionId: string,
): Promise<Subscription | null> {
  // The answer covers every subscription that this customer has in the app.
  const { data: groups = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

  return subscriptionFromApple(
    latest.status,
    await signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo),
    await signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo),
  );
}

function isRejection(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

function isUnknownPurchase(error: unknown): boolean {
  return error instanceof APIException && UNKNOWN_PURCHASE.includes(error.apiError);
}
