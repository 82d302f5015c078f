import * as Sentry from '@sentry/react-native';

import { safeErrorEvent, safeTransaction } from './safe-event';

const SHARE_OF_TASKS_TIMED = 0.2;

/** Screens are not among them: that someone opened crisis help is theirs alone to know. */
export type TimedTask = 'open' | 'export' | 'import';

export interface Monitoring {
  /** Sends the error's type and stack, and never its message. */
  report(error: unknown): void;
  /** Sends how long the task, or its promise, took and how many frames it dropped. */
  time<Result>(name: TimedTask, task: () => Result): Result;
}

/** Without a DSN, Sentry is never started and its calls do nothing. */
export function startMonitoring(dsn: string | undefined): Monitoring {
  if (dsn !== undefined) Sentry.init({ ...PRIVATE_OPTIONS, dsn });

  return {
    report: (error) => void Sentry.captureException(error),
    time: (name, task) => Sentry.startSpan({ name, op: 'task' }, task),
  };
}

const PRIVATE_OPTIONS: Sentry.ReactNativeOptions = {
  beforeSend: safeErrorEvent,
  beforeSendTransaction: safeTransaction,
  tracesSampleRate: SHARE_OF_TASKS_TIMED,
  // A trace id in a request would tie a report to an account.
  tracePropagationTargets: [],
  // Breadcrumbs hold tapped text, console lines and addresses.
  maxBreadcrumbs: 0,
  // The native SDKs send these by themselves, past both filters and with an id for the phone.
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
};
