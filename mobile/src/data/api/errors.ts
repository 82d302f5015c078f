import type { Refusal } from '@predictions/core';

/** No answer came from our server. The request may or may not have reached it. */
export class UnreachableError extends Error {
  override name = 'UnreachableError';

  constructor(options?: ErrorOptions) {
    super('The server cannot be reached.', options);
  }
}

/** Our server answered, and the answer was no. */
export class RefusedError extends Error {
  override name = 'RefusedError';
  readonly status: number;
  readonly code: string;
  /** How long the server asked to be left alone, in milliseconds. */
  readonly retryAfter: number;

  constructor(refusal: Refusal & { status: number; retryAfter?: number }) {
    super(refusal.message);
    this.status = refusal.status;
    this.code = refusal.code;
    this.retryAfter = refusal.retryAfter ?? 0;
  }
}

/** Whether the same request may well succeed later. */
export function isTemporary(error: unknown): boolean {
  if (error instanceof UnreachableError) return true;

  return error instanceof RefusedError && (error.status === 429 || error.status >= 500);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof RefusedError && error.status === 401;
}

export function isAccountDeleted(error: unknown): boolean {
  return error instanceof RefusedError && error.code === 'account_deleted';
}

/** Whether a failure is part of a phone's ordinary life, and so not worth a crash report. */
export function isOrdinary(error: unknown): boolean {
  return isTemporary(error) || isUnauthorized(error) || isAccountDeleted(error);
}
