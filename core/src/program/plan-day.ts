import type { AnxietyType } from '../account/preferences';
import { mayFeedChecking } from '../exercises/suggestions';
import { FIRST_DAYS } from './content/first-days';
import type { DayContent, Practice } from './day-content';
import {
  fillLesson,
  KEYWORD_PLACEHOLDER,
  type LessonRequest,
  lessonTemplate,
  trackFor,
} from './lesson';
import { type DayNumber, isFocusedDay, type ProgramRecord, recordsOf } from './program-record';
import type { ProgramFocus } from './focus';

const PRACTICE_WITHOUT_ARGUING: Practice = {
  id: 'leaves-on-a-stream',
  hint: 'Use a thought that this lesson brought to mind, and leave it unanswered.',
};

/** The focus that was fixed first, on whichever phone. */
export function fixedFocus(records: readonly ProgramRecord[]): ProgramFocus | null {
  return recordsOf(records, 'focused')[0] ?? null;
}

/** A day in the built-in wording. Days 4 to 7 have none until the focus is fixed. */
export function dayContent(day: DayNumber, focus: ProgramFocus | null): DayContent | null {
  if (!isFocusedDay(day)) return FIRST_DAYS[day];
  if (focus === null) return null;

  const template = lessonTemplate(lessonRequest(day, focus));

  return { ...trackFor(focus.category).days[day], lesson: fillLesson(template, focus.keyword) };
}

export function practiceFor({ practice }: DayContent, types: readonly AnxietyType[]): Practice {
  return mayFeedChecking(practice.id, types) ? PRACTICE_WITHOUT_ARGUING : practice;
}

export function lessonRequest(day: LessonRequest['day'], focus: ProgramFocus): LessonRequest {
  return { day, category: focus.category, hasKeyword: focus.keyword !== null };
}

/** The model's wording of this lesson. Wording made for another phone's losing focus is passed over. */
export function keptWording(
  records: readonly ProgramRecord[],
  request: LessonRequest,
): string | null {
  const kept = recordsOf(records, 'worded').find(
    ({ day, category, lesson }) =>
      day === request.day &&
      category === request.category &&
      lesson.includes(KEYWORD_PLACEHOLDER) === request.hasKeyword,
  );

  return kept?.lesson ?? null;
}
