import type { StoreId } from '@predictions/core';

export const STORES: Record<StoreId, { name: string; subscriptionsUrl: string }> = {
  apple: {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};
