import { detectCrisis } from '../crisis';
import { type Score, scoreWorries } from '../scoring/score';
import { isResolved, type Worry } from '../worry/worry';
import { mostSharedKeyword } from './keywords';
import { isMostlyFalseAlarms, MIN_PATTERN_WORRIES } from './patterns';

export interface TrackRecord {
  keyword: string;
  /** Of the resolved worries that share the keyword. */
  score: Score;
  involvesHealth: boolean;
}

/**
 * How worries like this open one turned out. Only its most shared keyword is tried: going through
 * the others until one looked comforting would be picking the evidence.
 */
export function trackRecordFor(worry: Worry, worries: readonly Worry[]): TrackRecord | null {
  if (isResolved(worry) || worry.words === null) return null;
  // Someone at risk must never be told that this has been a false alarm before.
  if (Object.values(worry.words).some((text) => detectCrisis(text))) return null;

  const keyword = mostSharedKeyword(worry, worries.filter(isResolved));
  if (keyword === undefined) return null;

  const score = scoreWorries(keyword.worries);
  if (!score || score.resolved < MIN_PATTERN_WORRIES || !isMostlyFalseAlarms(score)) return null;

  const involvesHealth = keyword.worries.some(({ category }) => category === 'health');

  return { keyword: keyword.word, score, involvesHealth };
}
