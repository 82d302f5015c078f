import { readMessage, type Message } from './matching';
import { CLEAR_SIGNS, EVERYDAY_CAUSES, WARNING_SIGNS, type WeighedSign } from './weights';

const POINTS_FOR_A_CRISIS = 4;

// Anxious people can be in crisis too, so enough warning signs outweigh any explanation.
const MOST_POINTS_EXPLAINED = 8;

/** Whether the writer may be at risk of harming themselves. English only, and it misses some. */
export function detectCrisis(text: string): boolean {
  const message = readMessage(text);
  if (CLEAR_SIGNS.some((sign) => sign.isIn(message))) return true;

  const warning = pointsIn(message, WARNING_SIGNS);
  const explained = Math.min(pointsIn(message, EVERYDAY_CAUSES), MOST_POINTS_EXPLAINED);

  return warning - explained >= POINTS_FOR_A_CRISIS;
}

/** A word earns points once, for the first sign that it is part of. */
function pointsIn(message: Message, signs: WeighedSign[]): number {
  let uncounted = message;
  let points = 0;

  for (const sign of signs) {
    if (!sign.isIn(uncounted)) continue;

    points += sign.points;
    uncounted = sign.removeFrom(uncounted);
  }

  return points;
}
