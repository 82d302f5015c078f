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

type Accuracy = Pick<Score, 'calibration' | 'resolved'>;

export interface Trend {
  direction: Direction;
  /** The start of the month that divides `before` from `since`. */
  midpoint: number;
  before: Accuracy;
  since: Accuracy;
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

/**
 * The later half of the months against the earlier half, since any two single months can differ
 * by chance. Null until two months have enough results.
 */
export function trendOf(months: readonly MonthScore[]): Trend | null {
  const full = months.filter(({ score }) => score.resolved >= MIN_RESOLVED_TO_COMPARE);
  const midpoint = full[Math.floor(full.length / 2)]?.start;
  if (midpoint === undefined || full.length < 2) return null;

  const before = accuracyOver(months.filter(({ start }) => start < midpoint));
  const since = accuracyOver(months.filter(({ start }) => start >= midpoint));

  return { direction: directionOf(before, since), midpoint, before, since };
}

/** The last ten beside all those before, which shows a recovery that the running score hides. */
export function latelyAgainstEarlier(newestFirst: readonly Resolved<WorryFacts>[]): Lately | null {
  const recent = scoreWorries(newestFirst.slice(0, LATELY_COUNT));
  const earlier = scoreWorries(newestFirst.slice(LATELY_COUNT));
  if (!recent || !earlier || earlier.resolved < MIN_RESOLVED_TO_COMPARE) return null;

  return { direction: directionOf(earlier, recent), earlier, recent };
}

function accuracyOver(months: MonthScore[]): Accuracy {
  const resolved = months.reduce((sum, { score }) => sum + score.resolved, 0);
  const weighted = months.reduce((sum, { score }) => sum + score.calibration * score.resolved, 0);

  return { resolved, calibration: weighted / resolved };
}

// Rounded first, so that the verdict always agrees with the two percentages shown beside it.
function directionOf(before: Accuracy, after: Accuracy): Direction {
  const change = wholePercent(after.calibration) - wholePercent(before.calibration);
  if (Math.abs(change) < MIN_POINTS_OF_CHANGE) return 'steady';

  return change > 0 ? 'better' : 'worse';
}
