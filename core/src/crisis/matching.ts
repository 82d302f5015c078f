import type { Sign } from './sign';
import { PAUSE, readWords } from './words';

/** A text in the form that phrases are matched against: `<.><i><feel><low><.>`. */
export type Message = { words: string };

export type Matcher = (message: Message) => boolean;

// No mark can stand for more than a few words, which keeps matching linear in the text.
const MARKS: Record<string, string> = {
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '~': '(?:<\\w+>){0,3}',
  '#': '<\\d+>',
  '.': '<\\.>',
  ' ': '',
};
const WORD_OR_MARK = /[\w']+|[([\]~#. ]/g;
const PASSED_OVER = '<->';

export function readMessage(text: string): Message {
  return { words: bracket([PAUSE, ...readWords(text), PAUSE]) };
}

/** Patterns are built when first needed, so that the phrases add little to the app's launch. */
export function matcherFor({ phrases, except }: Sign): Matcher {
  let sign: RegExp | undefined;
  let harmlessUse: RegExp | undefined;

  return ({ words }) => {
    sign ??= new RegExp(patternFor(phrases));
    if (!sign.test(words)) return false;
    if (!except) return true;

    harmlessUse ??= new RegExp(patternFor(except), 'g');
    return sign.test(words.replace(harmlessUse, PASSED_OVER));
  };
}

function patternFor(phrases: string[]): string {
  const translations = new Map(Object.entries(MARKS));

  const alternatives = phrases.join('|').replace(WORD_OR_MARK, (part) => {
    const translation = translations.get(part) ?? bracket(readWords(part));
    translations.set(part, translation);
    return translation;
  });

  // The lookahead spares trying every phrase in the middle of a word.
  return `(?=<)(?:${alternatives})`;
}

function bracket(words: string[]): string {
  return words.map((word) => `<${word}>`).join('');
}
