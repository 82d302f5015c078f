import type { Sign } from './sign';
import { PAUSE, readWords } from './words';

/** A text in the form that phrases are matched against: `<.><i><feel><low><.>`. */
export type Message = { words: string };

export type Matcher = {
  isIn: (message: Message) => boolean;
  /** The message with a pause where this sign's phrases stood. */
  removeFrom: (message: Message) => Message;
};

// No mark can stand for more than a few words, which keeps matching linear in the text.
const MARKS: Record<string, string> = {
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '{': '(?=',
  '}': ')',
  '~': '(?:(?!<not>)<\\w+>){0,3}',
  '#': '<\\d+>',
  '.': '<\\.>',
  ' ': '',
};
const WORD_OR_MARK = /[\w']+|[([\]{}~#. ]/g;

// No phrase can match this or reach across it.
const PASSED_OVER = '<->';

export function readMessage(text: string): Message {
  return { words: bracket([PAUSE, ...readWords(text), PAUSE]) };
}

export function matcherFor({ phrases, except }: Sign): Matcher {
  const sign = lazyPattern(phrases);
  const harmlessUse = except && lazyPattern(except);

  return {
    isIn({ words }) {
      if (words.search(sign()) < 0) return false;
      if (!harmlessUse) return true;

      return words.replace(harmlessUse(), PASSED_OVER).search(sign()) >= 0;
    },
    removeFrom: ({ words }) => ({ words: words.replace(sign(), bracket([PAUSE])) }),
  };
}

// Built when first needed, so that the phrases add little to the app's launch.
function lazyPattern(phrases: string[]): () => RegExp {
  let pattern: RegExp | undefined;

  return () => (pattern ??= patternFor(phrases));
}

function patternFor(phrases: string[]): RegExp {
  const translations = new Map(Object.entries(MARKS));

  const alternatives = phrases.join('|').replace(WORD_OR_MARK, (part) => {
    const translation = translations.get(part) ?? bracket(readWords(part));
    translations.set(part, translation);
    return translation;
  });

  // The lookahead spares trying every phrase in the middle of a word.
  return new RegExp(`(?=<)(?:${alternatives})`, 'g');
}

function bracket(words: string[]): string {
  return words.map((word) => `<${word}>`).join('');
}
