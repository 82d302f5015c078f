import type { ErrorEvent, Event, Exception, TransactionEvent } from '@sentry/react-native';

// Each event is built again from named fields, so whatever Sentry adds, now or in a later version,
// stays on the phone.

export function safeErrorEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...commonFields(event),
    ...pick(event, ['level', 'debug_meta']),
    type: undefined,
    exception: { values: event.exception?.values?.map(safeException) },
  };
}

export function safeTransaction(event: TransactionEvent): TransactionEvent {
  return {
    ...commonFields(event),
    ...pick(event, ['transaction', 'start_timestamp', 'measurements']),
    type: 'transaction',
  };
}

function commonFields(event: Event): Event {
  const { os, device, trace } = event.contexts ?? {};

  return {
    ...pick(event, ['event_id', 'timestamp', 'platform', 'release', 'dist', 'environment', 'sdk']),
    contexts: {
      os: os && pick(os, ['name', 'version']),
      device: device && pick(device, ['model']),
      trace: trace && { trace_id: trace.trace_id, span_id: trace.span_id, op: trace.op },
    },
  };
}

/**
 * Without the message, since parsers and native modules quote the text that they were given. Sentry
 * can take a message's later lines for frames, so function names are left to the source map too.
 * Every file name has already been replaced with the bundle's.
 */
function safeException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.map((frame) =>
    pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
  );

  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames },
  };
}

function pick<Source, Name extends keyof Source>(
  source: Source,
  names: Name[],
): Pick<Source, Name> {
  // Object.fromEntries forgets which names it was given.
  return Object.fromEntries(names.map((name) => [name, source[name]])) as Pick<Source, Name>;
}
