import { type DestinationStream, type Logger, pino } from 'pino';

import { safeError } from './safe-error';

/** Writes JSON lines, to standard output by default. Log an error as `log.warn({ err }, 'What')`. */
export function createLog(destination?: DestinationStream): Logger {
  return pino(
    {
      serializers: { err: (error) => safeError(error) },
      // Fastify attaches these to some of its own lines. They hold the URL and the caller's address.
      redact: { paths: ['req', 'res'], remove: true },
      hooks: {
        logMethod(args, write) {
          // For a line with no message of its own, pino would use the error's.
          if (typeof args[0] === 'object') args[1] ??= 'No message';
          write.apply(this, args);
        },
      },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
}
