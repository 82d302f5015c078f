import { type Scorable, type Score, scoreWorries } from '../scoring/score';

const BANDS = [
  { from: 0, to: 15 },
  { from: 20, to: 35 },
  { from: 40, to: 55 },
  { from: 60, to: 75 },
  { from: 80, to: 100 },
];

/** The worries that were given a probability in this range, both ends included. */
export interface Band {
  from: number;
  to: number;
  score: Score;
}

/** A score for each band of probability that has a resolved worry, the least sure first. */
export function scoreByBand(worries: readonly Scorable[]): Band[] {
  return BANDS.flatMap(({ from, to }) => {
    const inBand = worries.filter(({ probability }) => probability >= from && probability <= to);
    const score = scoreWorries(inBand);

    return score ? [{ from, to, score }] : [];
  });
}
