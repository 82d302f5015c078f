import type { StoreId } from '@predictions/core';

import type { ReceiptVerifier } from '../../../src/billing/receipt-verifier';
import { serverForThisTest } from '../../support/test-server';

/** Someone who has bought with this receipt, on a server that uses a real verifier. */
export async function aBuyer(store: StoreId, verifier: ReceiptVerifier, receipt: string) {
  const server = await serverForThisTest({
    receiptVerifiers: { apple: verifier, google: verifier },
  });
  const user = await server.signIn();
  const answer = await user.request('POST', '/purchases', { store, receipt });

  return {
    server,
    answer,
    entitlement: async () => (await user.request('GET', '/entitlement')).json(),
    notify: (body: object, headers = {}) =>
      server.app.inject({ method: 'POST', url: `/store-notifications/${store}`, body, headers }),
  };
}
