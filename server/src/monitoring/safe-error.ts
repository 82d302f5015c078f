const MAX_CAUSES = 3;
const CODE_PATTERN = /^\w{1,64}$/;

export interface SafeError {
  type: string;
  /** Such as "ECONNREFUSED", or PostgreSQL's "23505". */
  code?: string;
  /** The stack's "at ..." lines. */
  frames: string[];
  cause?: SafeError;
}

/**
 * What may be recorded about an error. Its message may not: PostgreSQL quotes values in it, mail
 * servers quote addresses, and JSON.parse quotes the text.
 */
export function safeError(error: unknown, causesLeft = MAX_CAUSES): SafeError {
  if (!(error instanceof Error)) return { type: typeof error, frames: [] };

  const hasCause = error.cause !== undefined && causesLeft > 0;
  return {
    type: error.constructor.name,
    code: codeOf(error),
    frames: framesOf(error),
    cause: hasCause ? safeError(error.cause, causesLeft - 1) : undefined,
  };
}

function codeOf(error: Error): string | undefined {
  const code = 'code' in error ? error.code : undefined;

  return typeof code === 'string' && CODE_PATTERN.test(code) ? code : undefined;
}

function framesOf({ stack = '', message }: Error): string[] {
  // The stack opens with the message, whose own lines could look like frames.
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}
