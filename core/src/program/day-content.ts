import type { ExerciseId } from '../exercises/names';
import type { FocusedDay } from './program-record';

export interface Practice {
  id: ExerciseId;
  /** How to go about it today. */
  hint: string;
}

/** The lesson and the question never name the practice, since some people are given another. */
export interface DayContent {
  title: string;
  /** Paragraphs. */
  lesson: string[];
  /** Kept apart from the lesson, so that no rewording can drop it. */
  caution?: string;
  practice: Practice;
  question: string;
}

/** Days 4 to 7 for one kind of worry. */
export interface Track {
  days: Record<FocusedDay, DayContent>;
  keepDoing: string[];
}
