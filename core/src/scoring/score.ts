import type { Outcome } from '../worry/worry';

// What an outcome is worth in percentage points. One that did not happen is worth none.
const HAPPENED_POINTS = 100;
const PARTIAL_POINTS = 50;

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
  /** The mean probability, from 0 to 1. */
  predictedRate: number;
  /** The share that happened, from 0 to 1. A partial outcome counts as half. */
  actualRate: number;
  /** One minus the mean squared error, from 0 to 1. */
  calibration: number;
  /** The share that did not happen, from 0 to 1. */
  falseAlarmRate: number;
  /** Mean predicted percentage minus mean actual percentage, in points. */
  gap: number;
}

/** Scores the resolved worries among these, unrounded. With none resolved there is no score. */
export function scoreWorries(worries: readonly Scorable[]): Score | null {
  let happened = 0;
  let partial = 0;
  let falseAlarms = 0;
  // Summed in whole percentage points, so that the order of the worries cannot change a figure.
  let predictedPoints = 0;
  let squaredErrorPoints = 0;

  worries.forEach(({ probability, outcome }) => {
    if (outcome === null) return;

    let error = probability;
    if (outcome === 'not') {
      falseAlarms += 1;
    } else if (outcome === 'partial') {
      partial += 1;
      error -= PARTIAL_POINTS;
    } else {
      happened += 1;
      error -= HAPPENED_POINTS;
    }

    predictedPoints += probability;
    squaredErrorPoints += error * error;
  });

  const resolved = happened + partial + falseAlarms;
  if (resolved === 0) return null;

  const actualPoints = happened * HAPPENED_POINTS + partial * PARTIAL_POINTS;

  return {
    resolved,
    happened,
    partial,
    falseAlarms,
    expected: predictedPoints / 100,
    predictedRate: predictedPoints / (100 * resolved),
    actualRate: actualPoints / (100 * resolved),
    calibration: 1 - squaredErrorPoints / (100 * 100 * resolved),
    falseAlarmRate: falseAlarms / resolved,
    gap: (predictedPoints - actualPoints) / resolved,
  };
}
