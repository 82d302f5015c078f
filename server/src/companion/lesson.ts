import {
  KEYWORD_PLACEHOLDER,
  type LessonAnswer,
  lessonAnswerSchema,
  type LessonRequest,
  lessonTemplate,
  MAX_LESSON_LENGTH,
} from '@predictions/core';

import type { CompanionModel, Prompt } from './companion-model';
import { speaksOfSelfHarm } from './self-harm';

const INSTRUCTIONS = `You edit lessons for a seven-day self-help program about worry. Reword the lesson you are given in a warm, plain, adult voice. Keep its meaning, its cautions, its length and its paragraphs, with a blank line between them. Add no promise, odds, diagnosis or medical advice, and no markdown.

Answer in JSON, with "atRisk" false, the lesson in "text", and "exercise" null.`;

const KEEP_PLACEHOLDER = ` Keep ${KEYWORD_PLACEHOLDER} exactly as it is: the app fills it in.`;

/** Rejects wording that the phone could not use in place of the built-in lesson. */
export async function askForLesson(
  model: CompanionModel,
  request: LessonRequest,
  signal: AbortSignal,
): Promise<LessonAnswer> {
  const { text } = await model.answer(lessonPrompt(request), signal);

  if (text.includes(KEYWORD_PLACEHOLDER) !== request.hasKeyword) {
    throw new Error('The model dropped or invented the placeholder.');
  }
  if (speaksOfSelfHarm(text)) throw new Error('The model wrote about self-harm.');

  return lessonAnswerSchema.parse({ kind: 'lesson', text });
}

function lessonPrompt(request: LessonRequest): Prompt {
  return {
    task: 'lesson',
    instructions: request.hasKeyword ? INSTRUCTIONS + KEEP_PLACEHOLDER : INSTRUCTIONS,
    turns: [{ role: 'user', text: lessonTemplate(request) }],
    maxLength: MAX_LESSON_LENGTH,
  };
}
