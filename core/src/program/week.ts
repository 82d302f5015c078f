import type { ExerciseSession } from '../exercises/exercise-session';
import { toolSessions } from '../exercises/sessions';
import { type Relief, reliefFrom } from '../exercises/what-helps';
import { type Score, scoreWorries } from '../scoring/score';
import type { WorryFacts } from '../worry/worry';
import { LAST_DAY, type ProgramRecord, recordsOf } from './program-record';

export interface ProgramWeek {
  worriesLogged: number;
  /** Of the worries that were resolved during the program. */
  score: Score | null;
  exercisesDone: number;
  relief: Relief | null;
}

/** The user's own numbers, from the start until day 7 is finished, however long that takes. */
export function programWeek(
  records: readonly ProgramRecord[],
  worries: readonly WorryFacts[],
  sessions: readonly ExerciseSession[],
): ProgramWeek {
  const from = recordsOf(records, 'started')[0]?.at ?? Infinity;
  const until = recordsOf(records, 'finished').find(({ day }) => day === LAST_DAY)?.at ?? Infinity;
  const isDuring = (time: number | null): boolean => time !== null && time >= from && time <= until;

  const done = toolSessions(sessions).filter(
    ({ completed, startedAt }) => completed && isDuring(startedAt),
  );

  return {
    worriesLogged: worries.filter((worry) => isDuring(worry.createdAt)).length,
    score: scoreWorries(worries.filter((worry) => isDuring(worry.resolvedAt))),
    exercisesDone: done.length,
    relief: reliefFrom(done),
  };
}
