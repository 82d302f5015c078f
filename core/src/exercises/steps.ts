import { SECOND } from '../time';
import { PROBABILITY_STEP } from '../worry/worry';
import {
  type Exercise,
  type PacedStep,
  type QuestionStep,
  type RateStep,
  type Step,
  WORRY_STEP,
} from './exercise';
import { answerProblem, type ExerciseSession, MAX_RATING } from './exercise-session';

type Answers = ExerciseSession['answers'];

export const RATING_SCALES = {
  outOfTen: { max: MAX_RATING, step: 1, unit: ` of ${MAX_RATING}` },
  percent: { max: 100, step: PROBABILITY_STEP, unit: '%' },
};

export function isQuestion(step: Step): step is QuestionStep {
  return 'label' in step;
}

/**
 * The steps that these answers lead through. Until a fork is answered its first branch stands in,
 * so that the count of steps is about right from the start.
 */
export function stepsToPlay(exercise: Exercise, answers: Answers, hasWorry: boolean): Step[] {
  function choiceAt(key: string): string | undefined {
    const fork = exercise.steps.find((step) => step.key === key);

    return answers[key] ?? (fork?.kind === 'choose' ? fork.options[0]?.answer : undefined);
  }

  return exercise.steps.filter(({ key, onlyAfter }) => {
    if (key === WORRY_STEP) return !hasWorry;

    return !onlyAfter || choiceAt(onlyAfter.key) === onlyAfter.answer;
  });
}

/** A slider that was never moved stands in the middle. */
export function ratingOf(step: RateStep, answer: string | undefined): number {
  return answer === undefined ? RATING_SCALES[step.scale].max / 2 : Number(answer);
}

/** What stops the user from going on from this step, if anything. */
export function stepProblem(step: Step, answer = ''): string | undefined {
  if (!isQuestion(step)) return undefined;
  if (answer.trim() !== '' || !step.required) return answerProblem(answer);

  return step.kind === 'choose' ? 'Choose one to go on.' : 'Write a few words to go on.';
}

/** The answers that were given, in the exercise's order, each under its label. */
export function labelledAnswers(
  exercise: Exercise,
  answers: Answers,
): { key: string; label: string; text: string }[] {
  return exercise.steps.filter(isQuestion).flatMap((step) => {
    const answer = answers[step.key]?.trim();
    if (!answer) return [];

    const unit = step.kind === 'rate' ? RATING_SCALES[step.scale].unit : '';

    return [{ key: step.key, label: step.label, text: `${answer}${unit}` }];
  });
}

/** The answers that are in the user's own words. */
export function writtenAnswers(exercise: Exercise, answers: Answers): string[] {
  return exercise.steps.filter(({ kind }) => kind === 'write').map(({ key }) => answers[key] ?? '');
}

/** The cue for this moment of a paced step. There is none once its time is up. */
export function cueAt({ cues, seconds }: PacedStep, elapsed: number): string | undefined {
  return cues[Math.floor((elapsed * cues.length) / (seconds * SECOND))];
}
