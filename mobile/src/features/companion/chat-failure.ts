import { isOrdinary, isUnauthorized, RefusedError } from '../../data/api/errors';

export type ChatFailure = 'overLimit' | 'unsubscribed' | 'signedOut' | 'unavailable' | 'unexpected';

export function chatFailureFor(error: unknown): ChatFailure {
  const code = error instanceof RefusedError ? error.code : undefined;

  if (code === 'daily_limit') return 'overLimit';
  if (code === 'subscription_required') return 'unsubscribed';
  if (isUnauthorized(error)) return 'signedOut';

  return isOrdinary(error) ? 'unavailable' : 'unexpected';
}
