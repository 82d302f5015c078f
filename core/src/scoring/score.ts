import type { Outcome } from '../worry/worry';

const OUTCOME_VALUES: Record<Outcome, number> = { happened: 1, partial: 0.5, not: 0 };

export interface Scorable {
  probability: number;
  outcome: Outcome | null;
}

export interface Score {
  /** How many resolved worries the figures rest on. */
  resolved: number;
  happened: number;
  partial: number;
  falseAlarms: number;
  /** How many the probabilities said would happen. */
  expected: number;
  /** One minus the mean squared error, from 0 to 1. */
  calibration: number;
  /** The share that did not happen, from 0 to 1. */
  falseAlarmRate: number;
  /** Mean predicted percentage minus mean actual percentage, in points. */
  gap: number;
}

/** Scores the resolved worries among these, unrounded. With none resolved there is no score. */
export function scoreWorries(worries: readonly Scorable[]): Score | null {
  const counts: Record<Outcome, number> = { happened: 0, partial: 0, not: 0 };
  // Summed in whole percentage points, so that the order of the worries cannot change a figure.
  let predictedPoints = 0;
  let squaredErrorPoints = 0;

  for (const { probability, outcome } of worries) {
    if (outcome === null) continue;

    const error = probability - 100 * OUTCOME_VALUES[outcome];
    counts[outcome] += 1;
    predictedPoints += probability;
    squaredErrorPoints += error * error;
  }

  const resolved = counts.happened + counts.partial + counts.not;
  if (resolved === 0) return null;

  const actualPoints = 100 * (counts.happened + counts.partial * OUTCOME_VALUES.partial);

  return {
    resolved,
    happened: counts.happened,
    partial: counts.partial,
    falseAlarms: counts.not,
    expected: predictedPoints / 100,
    calibration: 1 - squaredErrorPoints / (100 * 100 * resolved),
    falseAlarmRate: counts.not / resolved,
    gap: (predictedPoints - actualPoints) / resolved,
  };
}
