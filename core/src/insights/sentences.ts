import type { CategoryScore } from '../scoring/categories';
import { categoriesInWords, formatPercent } from '../scoring/sentences';
import type { Band } from './bands';
import type { CameTrue } from './came-true';
import { type Direction, type Lately, LATELY_COUNT, type Trend } from './progress';

const TOO_EARLY = "It's too early to tell.";

const TREND_OPENINGS: Record<Direction, string> = {
  better: 'Your accuracy has improved',
  steady: 'Your accuracy has held steady',
  worse: 'Your accuracy has dipped',
};

const LATELY_ENDINGS: Record<Direction, string> = {
  better: 'came closer to what happened than the ones before',
  steady: 'were about as accurate as the ones before',
  worse: 'were further from what happened than the ones before',
};

export function misjudgedSentence(mostMisjudged: readonly CategoryScore[]): string {
  const [first, ...tied] = mostMisjudged;
  if (!first) return "It's too early to tell which you misjudge most.";

  const names = categoriesInWords(mostMisjudged.map(({ category }) => category));
  if (tied.length > 0) return `You misjudge ${names} most.`;

  const predicted = formatPercent(first.score.predictedRate);
  const actual = formatPercent(first.score.actualRate);

  return `You misjudge ${names} most: you predicted ${predicted} on average, and ${actual} came true.`;
}

export function trendSentence(trend: Trend | null, nameMonth: (time: number) => string): string {
  if (trend === null) return TOO_EARLY;

  const before = `${formatPercent(trend.before.calibration)} before ${nameMonth(trend.midpoint)}`;
  const since = `${formatPercent(trend.since.calibration)} since`;

  return `${TREND_OPENINGS[trend.direction]}: ${before}, and ${since}.`;
}

export function latelySentence({ direction }: Lately): string {
  return `Your last ${LATELY_COUNT} predictions ${LATELY_ENDINGS[direction]}.`;
}

export function bandSentence(band: Band | null): string {
  if (band === null) return TOO_EARLY;

  const actual = formatPercent(band.score.actualRate);

  return `When you said ${band.from} to ${band.to}%, it happened ${actual} of the time.`;
}

export function cameTrueSentence({ rated, counts }: CameTrue): string {
  if (counts.better === 0) return 'So far, it has been at least as hard as you feared.';
  if (rated === 1) return 'It was better than you feared.';

  return `It was better than you feared ${counts.better} out of ${rated} times.`;
}
