import { type Scorable, type Score, scoreWorries } from '../scoring/score';
import { PROBABILITY_STEP } from '../worry/worry';

const BAND_WIDTH = 20;
const TOP_BAND = 4;

/** The worries that were given a probability in this range, both ends included. */
export interface Band {
  from: number;
  to: number;
  score: Score;
}

/** Scores 0 to 15%, 20 to 35% and so on up to 80 to 100%, leaving out a band with no results. */
export function scoreByBand(worries: readonly Scorable[]): Band[] {
  const bands = Array.from({ length: TOP_BAND + 1 }, (): Scorable[] => []);
  worries.forEach((worry) => {
    bands[Math.min(Math.floor(worry.probability / BAND_WIDTH), TOP_BAND)]?.push(worry);
  });

  return bands.flatMap((inBand, index) => {
    const from = index * BAND_WIDTH;
    const to = index === TOP_BAND ? 100 : from + BAND_WIDTH - PROBABILITY_STEP;
    const score = scoreWorries(inBand);

    return score ? [{ from, to, score }] : [];
  });
}
