import type { ExerciseSession } from './exercise-session';
import { formatRating } from './what-helps';

const CHECK_INS_SHOWN = 30;

export type WillingnessCheckIn = ExerciseSession & { willingness: number };

/** The latest check-ins, oldest first. */
export function willingnessHistory(sessions: readonly ExerciseSession[]): WillingnessCheckIn[] {
  return sessions
    .filter((session): session is WillingnessCheckIn => session.willingness !== null)
    .sort((first, second) => first.startedAt - second.startedAt)
    .slice(-CHECK_INS_SHOWN);
}

export function willingnessSentence(checkIns: readonly WillingnessCheckIn[]): string {
  const first = formatRating(checkIns.at(0)?.willingness ?? null);
  const last = formatRating(checkIns.at(-1)?.willingness ?? null);
  if (checkIns.length === 1) return `Your first check-in was ${first}.`;

  return `The first of these ${checkIns.length} check-ins was ${first}, and the latest is ${last}.`;
}
