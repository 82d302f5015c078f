import { EMPTY_WORRY_DRAFT, type WorryDraft } from '../worry/draft';
import type { Exercise } from './exercise';
import { type ExerciseSession, MAX_ANSWER_LENGTH } from './exercise-session';
import { type ExerciseId, isExerciseId } from './names';
import { stepsToPlay } from './steps';

/** A session of one of the app's exercises, which the safety plan is not. */
export type ToolSession = ExerciseSession & { techniqueId: ExerciseId };

/** The newest first. */
export function toolSessions(sessions: readonly ExerciseSession[]): ToolSession[] {
  return sessions
    .filter((session): session is ToolSession => isExerciseId(session.techniqueId))
    .sort((first, second) => second.startedAt - first.startedAt);
}

export function newSession(
  start: Pick<ToolSession, 'id' | 'techniqueId' | 'kind' | 'startedAt'> & Partial<ToolSession>,
): ToolSession {
  return {
    completed: false,
    willingness: null,
    distressBefore: null,
    distressAfter: null,
    answers: {},
    ...start,
  };
}

/**
 * A session in play, as it is logged: without blank answers or those of a branch that was left.
 * Someone who leaves in the middle of an overlong answer has its beginning logged.
 */
export function sessionToLog(exercise: Exercise, session: ExerciseSession): ExerciseSession {
  const answers = stepsToPlay(exercise, session.answers, false).flatMap(({ key }) => {
    const characters = Array.from(session.answers[key]?.trim() ?? '');

    return characters.length === 0
      ? []
      : [[key, characters.slice(0, MAX_ANSWER_LENGTH).join('')] as const];
  });

  return { ...session, answers: Object.fromEntries(answers) };
}

/** The worry that a "Test the fear" session offers to log. Other sessions offer none. */
export function predictionDraft({ techniqueId, answers }: ExerciseSession): WorryDraft | null {
  const { prediction, probability } = answers;
  if (techniqueId !== 'test-the-fear' || !prediction || !probability) return null;

  return { ...EMPTY_WORRY_DRAFT, text: prediction.trim(), probability: Number(probability) };
}
