import { CATEGORY_LABELS } from '../worry/labels';
import type { Category } from '../worry/worry';
import type { Score } from './score';

/** A fraction as a whole percentage: 0.684 is 68. */
export function wholePercent(fraction: number): number {
  // In binary, 0.575 times 100 falls just short of 57.5, and would round down.
  return Math.round(Number((fraction * 100).toFixed(8)));
}

export function formatPercent(fraction: number): string {
  return `${wholePercent(fraction)}%`;
}

/** A count with its noun: "1 worry", "3 worries". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function countWorries(count: number): string {
  return countOf(count, 'worry', 'worries');
}

export function countResolved(count: number): string {
  return countOf(count, 'resolved worry', 'resolved worries');
}

/** "Monday", "Monday and Friday" or "Monday, Tuesday and Friday". Hermes has no Intl.ListFormat. */
export function listInWords(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');

  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function categoriesInWords(categories: readonly Category[]): string {
  return listInWords(categories.map((category) => CATEGORY_LABELS[category]));
}

/** "You expected about 7 of these 10 to happen. 1 did." */
export function headlineSentence(score: Score): string {
  if (score.resolved === 1) {
    return `You gave this worry ${formatPercent(score.expected)}. ${onlyOutcomeSentence(score)}`;
  }

  const howMany = expectedInWords(score);

  return `You expected ${howMany} of these ${score.resolved} to happen. ${actualSentence(score)}`;
}

/** "about 7" or "almost none". */
export function expectedInWords(score: Score): string {
  const expected = Math.round(score.expected);

  return expected === 0 ? 'almost none' : `about ${expected}`;
}

/** "1 did.", "None did." or "1 did, and 2 partly did." */
export function actualSentence({ happened, partial }: Score): string {
  if (partial === 0) return happened === 0 ? 'None did.' : `${happened} did.`;
  if (happened === 0) return `${partial} partly did.`;

  return `${happened} did, and ${partial} partly did.`;
}

function onlyOutcomeSentence({ happened, partial }: Score): string {
  if (happened === 1) return 'It happened.';

  return partial === 1 ? 'It partly happened.' : "It didn't happen.";
}

/** "6 of your 10 resolved worries didn't happen." */
export function falseAlarmSentence({ falseAlarms, resolved }: Score): string {
  if (resolved === 1) {
    return `Your 1 resolved worry ${falseAlarms === 1 ? 'was' : "wasn't"} a false alarm.`;
  }
  if (falseAlarms === 0) return `None of your ${resolved} resolved worries was a false alarm.`;

  return `${falseAlarms} of your ${resolved} resolved worries didn't happen.`;
}

/** The gap in whole points, with its sign: "+42", "0" or "−8". */
export function formatGap(gap: number): string {
  const points = wholePoints(gap);
  if (points === 0) return '0';

  return gap > 0 ? `+${points}` : `−${points}`;
}

export function gapSentence({ gap }: Score): string {
  const points = wholePoints(gap);
  const distance = countOf(points, 'point');

  if (points === 0) return 'On average, your predictions matched what happened.';
  if (gap > 0) return `Your predictions ran ${distance} above what happened.`;

  return `Things happened more often than you predicted, by ${distance}.`;
}

function wholePoints(gap: number): number {
  return Math.round(Math.abs(gap));
}
