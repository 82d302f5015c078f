import { countOf } from '../scoring/sentences';
import { DAY, HOUR, MINUTE } from '../time';

/** A probability as people picture it: 70 is "7 times in 10". */
export function probabilityInWords(probability: number): string {
  if (probability === 0) return 'No chance';
  if (probability === 100) return 'Certain';
  if (probability % 10 === 0) return `${countOf(probability / 10, 'time')} in 10`;
  if (probability % 25 === 0) return `${countOf(probability / 25, 'time')} in 4`;

  return `${countOf(probability / 5, 'time')} in 20`;
}

/** The time until a deadline in its two largest units. It shows no seconds, which invite watching. */
export function countdown(deadline: number, now: number): string {
  const left = Math.max(1, Math.ceil((deadline - now) / MINUTE)) * MINUTE;
  const days = Math.floor(left / DAY);
  const hours = Math.floor((left % DAY) / HOUR);
  const minutes = (left % HOUR) / MINUTE;

  const parts = [];
  if (days > 0) parts.push(countOf(days, 'day'));
  if (hours > 0) parts.push(countOf(hours, 'hour'));
  if (minutes > 0 && days === 0) parts.push(countOf(minutes, 'minute'));

  return parts.join(', ');
}
