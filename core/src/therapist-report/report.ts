import { isWithin, type Period } from '../insights/calendar';
import { type CameTrue, whenItCameTrue } from '../insights/came-true';
import { type MonthScore, scoreByMonth } from '../insights/progress';
import { type CategoryScore, scoreByCategory } from '../scoring/categories';
import { type Score, scoreWorries } from '../scoring/score';
import { resolvedWorries } from '../worry/lists';
import { EMPTY_REFLECTION, type Worry } from '../worry/worry';

export interface ReportOptions {
  period: Period;
  zone: string;
  includesWords: boolean;
}

export interface TherapistReport extends ReportOptions {
  /** Those logged or resolved in the period, the oldest first. */
  worries: Worry[];
  /** This and the figures below rest on the worries resolved in the period. */
  score: Score | null;
  categories: CategoryScore[];
  months: MonthScore[];
  cameTrue: CameTrue | null;
}

export function worriesToReport(worries: readonly Worry[], period: Period): Worry[] {
  return worries.filter(
    ({ createdAt, resolvedAt }) => isWithin(createdAt, period) || isWithin(resolvedAt, period),
  );
}

export function therapistReport(
  worries: readonly Worry[],
  options: ReportOptions,
): TherapistReport {
  const { period, zone, includesWords } = options;
  const listed = worriesToReport(worries, period).sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const resolved = resolvedWorries(listed.filter(({ resolvedAt }) => isWithin(resolvedAt, period)));

  return {
    ...options,
    worries: includesWords ? listed : listed.map(withoutWords),
    score: scoreWorries(resolved),
    categories: scoreByCategory(resolved),
    months: scoreByMonth(resolved, zone),
    cameTrue: whenItCameTrue(resolved),
  };
}

// The words are dropped here, so that no format can print them by mistake.
function withoutWords(worry: Worry): Worry {
  const comparison = worry.reflection?.comparison ?? null;

  return { ...worry, words: null, reflection: { ...EMPTY_REFLECTION, comparison } };
}
