import { overwrite } from './matching';
import { CLEAR_SIGNS, EVERYDAY_CAUSES, WARNING_SIGNS, type WeighedSign } from './weights';
import { PAUSE, readWords } from './words';

const POINTS_FOR_A_CRISIS = 4;

// Anxious people can be in crisis too, so enough warning signs outweigh any explanation.
const MOST_POINTS_EXPLAINED = 8;

/** Whether the writer may be at risk of harming themselves. English only, and it misses some. */
export function detectCrisis(text: string): boolean {
  const words = [PAUSE, ...readWords(text), PAUSE];
  if (CLEAR_SIGNS.some((find) => find(words).length > 0)) return true;

  const warning = pointsIn(words, WARNING_SIGNS);
  if (warning < POINTS_FOR_A_CRISIS) return false;

  const explained = Math.min(pointsIn(words, EVERYDAY_CAUSES), MOST_POINTS_EXPLAINED);
  return warning - explained >= POINTS_FOR_A_CRISIS;
}

/** A word earns points once, for the first sign that it is part of. */
function pointsIn(words: string[], signs: WeighedSign[]): number {
  let uncounted = words;
  let points = 0;

  for (const sign of signs) {
    const spans = sign.find(uncounted);
    if (spans.length === 0) continue;

    points += sign.points;
    uncounted = overwrite(uncounted, spans, PAUSE);
  }

  return points;
}
