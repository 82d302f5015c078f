import './load-sentry';

import { startMonitoring } from '@predictions/mobile/src/device/monitoring';
import * as Sentry from '@sentry/react-native';

import { openSentryInbox } from './sentry-inbox';

/** The phone's real monitoring, with every task timed. `sent` gives the envelopes since last asked. */
export async function startWatchedMonitoring() {
  const inbox = await openSentryInbox();
  // With no native half, Sentry sends through the global fetch.
  globalThis.fetch = globalThis.nodeFetch;

  // Off Hermes, Sentry swaps in a Promise that never settles under renderRouter's fake timers.
  const builtInPromise = Promise;
  const monitoring = startMonitoring(inbox.dsn);
  globalThis.Promise = builtInPromise;

  Sentry.getClient().getOptions().tracesSampleRate = 1;

  async function sent() {
    await Sentry.flush();
    return inbox.envelopes.splice(0).join('\n');
  }

  // Sentry keeps the first clock that it reads, which must not be a fake one.
  monitoring.time('open', () => undefined);
  await sent();

  return {
    monitoring,
    sent,
    async stop() {
      await Sentry.close();
      await inbox.close();
    },
  };
}
