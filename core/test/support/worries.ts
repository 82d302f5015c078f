import { DAY, HOUR } from '../../src';

/** Noon on a Wednesday, in a zone that is on UTC until the end of that month. */
export const NOW = Date.parse('2027-03-10T12:00:00Z');
export const ZONE = 'Europe/London';
export const TOMORROW = Date.parse('2027-03-11T18:00:00Z');

let made = 0;

/** A pending worry. `text` is short for its words. */
export function aWorry({ text = 'The meeting will go badly', ...changes } = {}) {
  made += 1;

  return {
    id: `worry-${made}`,
    category: 'work',
    probability: 80,
    createdAt: NOW - DAY,
    deadline: TOMORROW,
    outcome: null,
    resolvedAt: null,
    words: { text, worst: '', best: '', likely: '' },
    reflection: null,
    ...changes,
  };
}

export function aDueWorry(changes = {}) {
  return aWorry({ deadline: NOW - 2 * HOUR, ...changes });
}

/** A false alarm, unless it is given another outcome. */
export function aResolvedWorry(changes = {}) {
  return aDueWorry({ outcome: 'not', resolvedAt: NOW - HOUR, ...changes });
}

export function several(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}
