import type { ExerciseKind } from './exercise-session';
import type { ExerciseId } from './names';

/** The key of the step that asks for the worry. It is left out when a saved worry is at hand. */
export const WORRY_STEP = 'worry';

interface Prompt {
  /** Names the step's answer in a session, so it must never change. */
  key: string;
  title: string;
  guidance: string;
  /** Earlier answers to show on this step, by key. */
  recalls?: string[];
  /** Shows the step only after this answer to an earlier one. */
  onlyAfter?: { key: string; answer: string };
}

interface Question extends Prompt {
  /** Heads the answer wherever it is shown again. */
  label: string;
  /** For an answer that later steps cannot do without. */
  required?: boolean;
}

export interface WriteStep extends Question {
  kind: 'write';
}

export interface ChooseStep extends Question {
  kind: 'choose';
  options: { answer: string; detail?: string }[];
}

export interface RateStep extends Question {
  kind: 'rate';
  scale: 'outOfTen' | 'percent';
  lowLabel: string;
  highLabel: string;
}

interface Paced extends Prompt {
  seconds: number;
  /** Shown in turn, each for an equal share of the time. */
  cues: string[];
}

export interface TimedStep extends Paced {
  kind: 'timed';
  /** Who should skip it. */
  caution?: string;
  /** Words to say in front of the worry's own. */
  leadIn?: string;
}

export interface AnimatedStep extends Paced {
  kind: 'animated';
  scene: 'stream' | 'room' | 'breath';
}

/** Things to notice, counted off with a tap each. */
export interface CountStep extends Prompt {
  kind: 'count';
  count: number;
}

export type QuestionStep = WriteStep | ChooseStep | RateStep;
export type PacedStep = TimedStep | AnimatedStep;
export type Step = QuestionStep | PacedStep | CountStep;

export type ExampleTheme = 'general' | 'health' | 'social' | 'work' | 'intrusive' | 'rumination';

/** Breathing and willingness have screens of their own. */
export type GuidedId = Exclude<ExerciseId, 'breathing' | 'willingness'>;

/** An exercise that the step player can play. */
export interface Exercise {
  id: GuidedId;
  kind: ExerciseKind;
  minutes: number;
  /** One line, for a list. */
  purpose: string;
  introduction: string;
  /** True when it debates a thought, which can feed checking and reassurance seeking. */
  argues?: boolean;
  steps: Step[];
  /** One person's answers to the written steps, by key, for each kind of worrier. */
  examples?: Record<ExampleTheme, Record<string, string>>;
  closing: string;
}
