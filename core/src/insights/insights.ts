import { findPatterns, type Pattern } from '../patterns/patterns';
import { type CategoryScore, scoreByCategory } from '../scoring/categories';
import { type Score, scoreWorries } from '../scoring/score';
import { resolvedWorries } from '../worry/lists';
import type { Worry } from '../worry/worry';
import { type Band, scoreByBand } from './bands';
import { type CameTrue, whenItCameTrue } from './came-true';
import {
  type Lately,
  latelyAgainstEarlier,
  type MonthScore,
  scoreByMonth,
  type Trend,
  trendOf,
} from './progress';

/** Nothing is said about fewer resolved worries than this: overall, in a category or in a band. */
export const MIN_RESOLVED_FOR_INSIGHT = 3;

export interface Insights {
  score: Score;
  lately: Lately | null;
  patterns: Pattern[];
  categories: CategoryScore[];
  /** Every category that ties for the largest error. */
  mostMisjudged: CategoryScore[];
  months: MonthScore[];
  trend: Trend | null;
  bands: Band[];
  /** The highest band with enough results to speak of. */
  surestBand: Band | null;
  cameTrue: CameTrue | null;
}

/** Everything on the Insights tab. Null until enough worries are resolved. */
export function buildInsights(
  worries: readonly Worry[],
  now: number,
  zone: string,
): Insights | null {
  const score = scoreWorries(worries);
  if (score === null || !hasEnough({ score })) return null;

  const newestFirst = resolvedWorries(worries);
  const categories = scoreByCategory(worries);
  const months = scoreByMonth(newestFirst, zone);
  const bands = scoreByBand(worries);

  return {
    score,
    lately: latelyAgainstEarlier(newestFirst),
    patterns: findPatterns(worries, now),
    categories,
    mostMisjudged: mostMisjudged(categories),
    months,
    trend: trendOf(months),
    bands,
    surestBand: bands.filter(hasEnough).at(-1) ?? null,
    cameTrue: whenItCameTrue(worries),
  };
}

function mostMisjudged(categories: CategoryScore[]): CategoryScore[] {
  const misjudged = categories.filter(hasEnough).filter(({ score }) => score.calibration < 1);
  const lowest = Math.min(...misjudged.map(({ score }) => score.calibration));

  return misjudged.filter(({ score }) => score.calibration === lowest);
}

function hasEnough({ score }: { score: Score }): boolean {
  return score.resolved >= MIN_RESOLVED_FOR_INSIGHT;
}
