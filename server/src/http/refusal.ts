/** Thrown anywhere under a route, it becomes the answer `{ code, message }` with this status. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function unauthorized(): RefusalError {
  return new RefusalError(401, 'unauthorized', 'Sign in to continue.');
}
