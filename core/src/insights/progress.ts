import { type Score, scoreWorries } from '../scoring/score';
import { wholePercent } from '../scoring/sentences';
import type { Resolved, WorryFacts } from '../worry/worry';
import { startOfPeriod } from './calendar';

/** With fewer resolved worries than this on either side, a comparison is not worth making. */
export const MIN_RESOLVED_TO_COMPARE = 5;
export const LATELY_COUNT = 10;
const MIN_POINTS_OF_CHANGE = 5;

export type Direction = 'better' | 'steady' | 'worse';

export interface MonthScore {
  /** The first moment of the month. */
  start: number;
  score: Score;
}

export interface Trend {
  direction: Direction;
  first: MonthScore;
  latest: MonthScore;
}

export interface Lately {
  direction: Direction;
  earlier: Score;
  recent: Score;
}

/** A score for each month in which something was resolved, the oldest first. */
export function scoreByMonth(
  newestFirst: readonly Resolved<WorryFacts>[],
  zone: string,
): MonthScore[] {
  const months: { start: number; worries: WorryFacts[] }[] = [];
  let month: (typeof months)[number] | undefined;

  for (const worry of newestFirst) {
    if (month === undefined || worry.resolvedAt < month.start) {
      month = { start: startOfPeriod(worry.resolvedAt, 'month', zone), worries: [] };
      months.push(month);
    }
    month.worries.push(worry);
  }

  return months.reverse().flatMap(({ start, worries }) => {
    const score = scoreWorries(worries);

    return score ? [{ start, score }] : [];
  });
}

/** From the first month with enough results to the latest. Null while it is too early to tell. */
export function trendOf(months: readonly MonthScore[]): Trend | null {
  const [first, ...later] = months.filter(({ score }) => score.resolved >= MIN_RESOLVED_TO_COMPARE);
  const latest = later.at(-1);
  if (!first || !latest) return null;

  return { direction: directionOf(first.score, latest.score), first, latest };
}

/** The last ten beside all those before, which shows a recovery that the running score hides. */
export function latelyAgainstEarlier(newestFirst: readonly Resolved<WorryFacts>[]): Lately | null {
  const recent = scoreWorries(newestFirst.slice(0, LATELY_COUNT));
  const earlier = scoreWorries(newestFirst.slice(LATELY_COUNT));
  if (!recent || !earlier || earlier.resolved < MIN_RESOLVED_TO_COMPARE) return null;

  return { direction: directionOf(earlier, recent), earlier, recent };
}

// Rounded first, so that the verdict always agrees with the two percentages shown beside it.
function directionOf(before: Score, after: Score): Direction {
  const change = wholePercent(after.calibration) - wholePercent(before.calibration);
  if (Math.abs(change) < MIN_POINTS_OF_CHANGE) return 'steady';

  return change > 0 ? 'better' : 'worse';
}
