import { z } from 'zod';

import { toIsoTime } from '../time';

const ISO_TIME = z.regexes.datetime({ offset: true });

type Fields = Record<string, unknown>;

/** Every kind of record names its moments this way, and holds them as numbers. */
export function isTimeField(name: string): boolean {
  return name.endsWith('At') || name === 'at' || name === 'deadline';
}

export function withReadableTimes(record: object): Fields {
  return mapTimes(record, (time) => (typeof time === 'number' ? toIsoTime(time) : time));
}

/** A time that cannot be read becomes NaN, which the record's own schema then refuses. */
export function withNumericTimes(record: object): Fields {
  return mapTimes(record, (time) => {
    // RFC 3339 allows a space between the date and the time.
    const text = typeof time === 'string' ? time.replace(' ', 'T') : '';

    return ISO_TIME.test(text) ? Date.parse(text) : NaN;
  });
}

function mapTimes(record: object, convert: (time: unknown) => unknown): Fields {
  const fields: Fields = { ...record };

  for (const name in fields) {
    if (isTimeField(name) && fields[name] !== null) fields[name] = convert(fields[name]);
  }
  return fields;
}
