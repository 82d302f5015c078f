import { countOf } from '../scoring/sentences';
import { HOUR } from '../time';
import { type ExerciseSession, MAX_RATING } from './exercise-session';
import { EXERCISE_IDS, type ExerciseId } from './names';

export const MIN_RATED_SESSIONS = 3;

export interface Relief {
  /** How many sessions were rated both before and after. */
  rated: number;
  /** In points of distress. It is negative when distress rose. */
  averageDrop: number;
}

/** Two ratings that are further apart than this say little about the exercise between them. */
export function isSameSitting({ startedAt }: ExerciseSession, now: number): boolean {
  return now - startedAt <= HOUR;
}

/** Null when no session was rated both before and after. */
export function reliefFrom(sessions: readonly ExerciseSession[]): Relief | null {
  const drops = sessions.flatMap(({ distressBefore, distressAfter }) =>
    distressBefore === null || distressAfter === null ? [] : [distressBefore - distressAfter],
  );
  if (drops.length === 0) return null;

  const total = drops.reduce((sum, drop) => sum + drop, 0);

  return { rated: drops.length, averageDrop: total / drops.length };
}

/** The tools with enough rated sessions, the largest average drop in distress first. */
export function whatHelps(sessions: readonly ExerciseSession[]): (Relief & { id: ExerciseId })[] {
  return EXERCISE_IDS.flatMap((id) => {
    const relief = reliefFrom(sessions.filter((session) => session.techniqueId === id));

    return relief && relief.rated >= MIN_RATED_SESSIONS ? [{ id, ...relief }] : [];
  }).sort((first, second) => second.averageDrop - first.averageDrop);
}

/** "Distress fell by 2.3 points on average, over 4 rated sessions." */
export function reliefSentence({ rated, averageDrop }: Relief): string {
  const points = Math.round(Math.abs(averageDrop) * 10) / 10;
  const direction = averageDrop > 0 ? 'fell' : 'rose';
  const change = points === 0 ? 'stayed the same' : `${direction} by ${countOf(points, 'point')}`;

  return `Distress ${change} on average, over ${countOf(rated, 'rated session')}.`;
}

/** "7 of 10", or an empty string for a rating that was left out. */
export function formatRating(rating: number | null): string {
  return rating === null ? '' : `${rating} of ${MAX_RATING}`;
}
