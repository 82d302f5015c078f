import { z } from 'zod';

import { type Category, categorySchema } from '../worry/worry';
import { FINANCES_TRACK } from './content/finances';
import { GENERAL_TRACK } from './content/general';
import { HEALTH_TRACK } from './content/health';
import { RELATIONSHIPS_TRACK } from './content/relationships';
import { SOCIAL_TRACK } from './content/social';
import { WORK_TRACK } from './content/work';
import type { Track } from './day-content';
import { FOCUSED_DAYS, type FocusedDay } from './program-record';

const TRACKS: Record<Category, Track> = {
  health: HEALTH_TRACK,
  work: WORK_TRACK,
  relationships: RELATIONSHIPS_TRACK,
  finances: FINANCES_TRACK,
  social: SOCIAL_TRACK,
};

export function trackFor(category: Category | null): Track {
  return category === null ? GENERAL_TRACK : TRACKS[category];
}

/** The keyword is worry text, so the server and the model only ever see this in its place. */
export const KEYWORD_PLACEHOLDER = '{keyword}';

const KEYWORD_PARAGRAPHS: Record<FocusedDay, string> = {
  4: 'The word “{keyword}” keeps turning up in your worries. What feels like many separate fears may be one familiar fear, coming back. Keep it in mind today.',
  5: 'Think of the last worry you had with “{keyword}” in it. What did you do straight afterward to feel better? That habit is a good one to work with today.',
  6: 'The next time “{keyword}” comes to mind, try greeting it: “There is that one again.” You can recognize a worry without having to settle it.',
  7: 'You will probably write “{keyword}” again. When you do, take it as your cue to use something from this week.',
};

const PARAGRAPH_BREAK = '\n\n';

export const lessonRequestSchema = z.object({
  day: z.literal(FOCUSED_DAYS),
  category: categorySchema.nullable(),
  hasKeyword: z.boolean(),
});
export type LessonRequest = z.infer<typeof lessonRequestSchema>;

/** The built-in lesson, which is complete as it stands. The companion's model may reword it. */
export function lessonTemplate({ day, category, hasKeyword }: LessonRequest): string {
  const { lesson } = trackFor(category).days[day];

  return (hasKeyword ? [...lesson, KEYWORD_PARAGRAPHS[day]] : lesson).join(PARAGRAPH_BREAK);
}

export function fillLesson(template: string, keyword: string | null): string[] {
  // Given as a function, so that a "$" in the keyword is not read as a replacement pattern.
  return template.replaceAll(KEYWORD_PLACEHOLDER, () => keyword ?? '').split(PARAGRAPH_BREAK);
}
