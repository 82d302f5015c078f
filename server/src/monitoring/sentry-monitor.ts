import { SECOND } from '@predictions/core';
import * as Sentry from '@sentry/node';

import type { Monitor } from './monitor';
import { type SafeError, safeError } from './safe-error';

const MAX_WAIT_TO_SEND = 2 * SECOND;

/**
 * Sentry's integrations would attach bodies, headers, queries and console lines, some of them past
 * `beforeSend`. All are off, so nothing is sent but the fields named here.
 */
export function createSentryMonitor(options: { dsn: string; tracesSampleRate: number }): Monitor {
  Sentry.init({ ...options, defaultIntegrations: false, enableRuntimeChannelInjection: false });

  return {
    reportError(error) {
      Sentry.captureEvent({ level: 'error', exception: { values: chainOf(safeError(error)) } });
    },

    reportRequest({ method, route, status, milliseconds }) {
      const now = Date.now();

      // Sampling is decided once for each trace.
      Sentry.startNewTrace(() => {
        const span = Sentry.startInactiveSpan({
          name: `${method} ${route}`,
          op: 'http.server',
          startTime: new Date(now - milliseconds),
        });
        Sentry.setHttpStatus(span, status);
        span.end(new Date(now));
      });
    },

    async close() {
      await Sentry.close(MAX_WAIT_TO_SEND);
    },
  };
}

/** Sentry lists a cause before the error that it led to. */
function chainOf({ type, code, frames, cause }: SafeError): Sentry.Exception[] {
  const stacktrace = { frames: Sentry.defaultStackParser(frames.join('\n')) };

  return [...(cause ? chainOf(cause) : []), { type, value: code, stacktrace }];
}
