import { generateKeyPairSync, randomInt } from 'node:crypto';

import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { EXAMPLE_APP } from '@predictions/dev-server/stand-ins/published-app';

import { createAppleVerifier } from '../../../src/billing/apple/apple-verifier';
import { signAsApple, TEST_ROOT } from './test-chain';

export const EXPIRY = '2100-01-01T00:00:00.000Z';

const { bundleId, appId } = EXAMPLE_APP.apple;
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

interface State {
  status?: Status;
  transaction?: object;
  renewal?: object;
}

/** The real verifier, and an App Store that holds one customer's purchase in one environment. */
export function anAppStore({ environment = 'Production', root = TEST_ROOT } = {}) {
  const originalTransactionId = String(randomInt(2 ** 40));
  let state: State = {};
  let failure: Response | undefined;

  function receipt(overrides = {}, key?: typeof privateKey) {
    const plan = { productId: 'predictions.weekly', expiresDate: Date.parse(EXPIRY) };

    return signAsApple(
      { bundleId, environment, originalTransactionId, ...plan, ...overrides },
      key,
    );
  }

  async function answer(askedEnvironment: string, path: string) {
    if (failure) return failure;
    if (
      askedEnvironment !== environment ||
      path !== `/inApps/v1/subscriptions/${originalTransactionId}`
    ) {
      return json(404, { errorCode: 4040010 });
    }

    const latest = {
      originalTransactionId,
      status: state.status ?? Status.ACTIVE,
      signedTransactionInfo: await receipt(state.transaction),
      signedRenewalInfo: await signAsApple({ environment, autoRenewStatus: 1, ...state.renewal }),
    };
    return json(200, { environment, bundleId, data: [{ lastTransactions: [latest] }] });
  }

  // Apple's client has no setting for its host. This method is its one way to the network.
  class LocalClient extends AppStoreServerAPIClient {
    readonly environment;

    constructor(...settings: ConstructorParameters<typeof AppStoreServerAPIClient>) {
      super(...settings);
      this.environment = settings[4];
    }

    protected override makeFetchRequest(path: string) {
      return answer(this.environment, path);
    }
  }

  const settings = {
    bundleId,
    appId,
    issuerId: 'issuer',
    keyId: 'key',
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    rootCertificates: [root.raw],
    checksCertificatesOnline: false,
  };

  return {
    verifier: createAppleVerifier(settings, LocalClient),
    receipt,
    nowSays(next: State) {
      state = next;
    },
    failWith(status: number, errorCode?: number) {
      failure = json(status, { errorCode });
    },
    async notification(notificationType: string, overrides = {}, key?: typeof privateKey) {
      const app = { bundleId, appAppleId: appId, environment };
      const data = {
        ...app,
        signedTransactionInfo: await receipt(state.transaction),
        ...overrides,
      };

      return { signedPayload: await signAsApple({ notificationType, data }, key) };
    },
  };
}

export const SOMEONE_ELSES_KEY = privateKey;

function json(status: number, body: object) {
  return new Response(JSON.stringify(body), { status });
}
