import { MINUTE, SECOND } from '@predictions/core';

import { isOrdinary, isUnauthorized, RefusedError, UnreachableError } from '../api/errors';
import type { DataServices } from '../services';

const FIRST_RETRY_DELAY = 2 * SECOND;
const MAX_RETRY_DELAY = 5 * MINUTE;

export interface Scheduler {
  /** Resolves when an attempt that began after this call has ended. Never rejects. */
  run(): Promise<void>;
  /** Like `run`, but does nothing while the phone is offline or the scheduler is stopped. */
  nudge(): void;
  start(): void;
  stop(): void;
}

/** Runs `task` one attempt at a time: on request, on foreground, on reconnect and on backoff. */
export function createScheduler(
  { network, lifecycle, monitoring }: Pick<DataServices, 'network' | 'lifecycle' | 'monitoring'>,
  task: () => Promise<void>,
): Scheduler {
  let isStarted = false;
  let isQueued = false;
  let latest = Promise.resolve();
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: (() => void)[] = [];

  async function attempt(): Promise<void> {
    isQueued = false;
    clearTimeout(retryTimer);
    if (!isStarted) return;

    try {
      await task();
      failures = 0;
    } catch (error) {
      if (isStarted) retryLater(error);
    }
  }

  function retryLater(error: unknown): void {
    if (!isOrdinary(error)) monitoring.report(error);
    // Only signing in again can mend this one.
    if (isUnauthorized(error)) return;

    const askedFor = error instanceof RefusedError ? error.retryAfter : 0;
    // Only a failure of the network has to wait for the network.
    const retry = error instanceof UnreachableError ? nudge : run;
    retryTimer = setTimeout(retry, Math.max(askedFor, backoffDelay(failures)));
    failures += 1;
  }

  function run(): Promise<void> {
    if (!isQueued) latest = latest.then(attempt);
    isQueued = true;

    return latest;
  }

  function nudge(): void {
    if (isStarted && network.isOnline()) void run();
  }

  return {
    run,
    nudge,
    start() {
      isStarted = true;
      subscriptions = [
        network.onChange(() => {
          failures = 0;
          nudge();
        }),
        lifecycle.onChange((presence) => {
          // Also when the phone seems offline: it can be wrong, and some tasks need no network.
          if (presence === 'active') void run();
        }),
      ];
      nudge();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Doubles with each failure. The random part keeps phones from all returning at one moment. */
function backoffDelay(failures: number): number {
  const ceiling = Math.min(MAX_RETRY_DELAY, FIRST_RETRY_DELAY * 2 ** failures);

  return (ceiling * (1 + Math.random())) / 2;
}
