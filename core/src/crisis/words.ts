import { stemmer } from 'stemmer';

import { foldText } from '../text';
import { FILLER_WORDS, SPELLINGS } from './spellings';

export const PAUSE = '.';

const MISSING_SPACE = /([a-z]{2})([A-Z])/g;
const UNSPOKEN_MARKS = /['`*]/g;
const PUNCTUATION = /[.,;:!?()\n–—]+/g;
const STRETCHED_LETTER = /([a-z])\1{2,30}/g;

// Overlong words are cut up, so that the stemmer's time on a word is bounded.
const WORD_OR_PAUSE = /[a-z0-9]{1,30}|\./g;

const FILLERS = new Set(FILLER_WORDS.trim().split(/\s+/));

const STANDARD_FORMS = new Map(
  Object.entries(SPELLINGS).flatMap(([standard, variants]) =>
    variants.split(' ').map((variant) => [variant, standard.split(' ')] as const),
  ),
);

/** The stems and pauses of a text. Messages and phrases are both read this way. */
export function readWords(text: string): string[] {
  const plain = foldText(text.replace(MISSING_SPACE, `$1${PAUSE}$2`))
    .replace(UNSPOKEN_MARKS, '')
    .replace(PUNCTUATION, PAUSE)
    .replace(STRETCHED_LETTER, '$1');

  return (plain.match(WORD_OR_PAUSE) ?? [])
    .filter((word) => !FILLERS.has(word))
    .flatMap((word) => STANDARD_FORMS.get(word) ?? word)
    .map((word) => stemmer(word));
}
