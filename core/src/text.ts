import { z } from 'zod';

/** Length as every limit counts it: code points, without the space at either end. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}

/** Text that a person typed. Parsing trims it. */
export function typedText({ min = 0, max }: { min?: number; max: number }): z.ZodString {
  const tooShort = min === 1 ? 'Write something first.' : `Write at least ${min} characters.`;

  return z
    .string()
    .trim()
    .refine((text) => textLength(text) >= min, tooShort)
    .refine((text) => textLength(text) <= max, `Keep it to ${max} characters or fewer.`);
}

const ACCENTS = /[\u0300-\u036f]/g;
// In short stretches, because normalizing takes quadratic time on a long run of accents.
const BEYOND_ASCII = /[^\n -~]{1,200}/gu;

/** Text without case, accents or curly apostrophes, for comparing what people type. */
export function foldText(text: string): string {
  return text.replace(BEYOND_ASCII, plainForm).toLowerCase();
}

function plainForm(stretch: string): string {
  return stretch.normalize('NFKD').replace(ACCENTS, '').replace(/[‘’ʼ]/g, "'");
}
