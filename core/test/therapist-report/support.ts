import { reportPeriod, therapistReport } from '../../src';
import { aResolvedWorry, NOW, ZONE } from '../support/worries';

/** A report on the last 30 days, from 9 February to 10 March. */
export function aReport(worries, options) {
  const period = reportPeriod('month', worries, NOW, ZONE);

  return therapistReport(worries, { period, zone: ZONE, includesWords: true, ...options });
}

/** A worry with this text in each of the six places where a user can write. */
export function aWorryFilledWith(text) {
  return aResolvedWorry({
    outcome: 'happened',
    words: { text, worst: text, best: text, likely: text },
    reflection: { note: text, coping: text, comparison: 'better' },
  });
}
