import { ANY_NUMBER, ANY_WORD, firstStepsOf, type Step } from './phrase-graph';
import type { Sign } from './sign';
import { PAUSE } from './words';

/** The words from `start` up to, but not including, `end`. */
export type Span = { start: number; end: number };

export type Finder = (words: string[]) => Span[];

// No phrase can match this or reach across it.
const PASSED_OVER = '-';

const NEVER_SKIPPED = new Set([PAUSE, PASSED_OVER, 'not']);
const DIGITS = /^\d+$/;
const NO_MATCH = -1;

/** Finds where a sign's phrases stand in a text, leaving out their harmless uses. */
export function finderFor({ phrases, except = [] }: Sign): Finder {
  const findPhrases = phraseFinder(phrases);
  const findHarmlessUses = phraseFinder(except);

  return (words) => {
    if (findPhrases(words).length === 0) return [];

    return findPhrases(overwrite(words, findHarmlessUses(words), PASSED_OVER));
  };
}

export function overwrite(words: string[], spans: Span[], replacement: string): string[] {
  const result = [...words];
  for (const { start, end } of spans) result.fill(replacement, start, end);

  return result;
}

function phraseFinder(phrases: string[]): Finder {
  let firstSteps: Map<string, Step[]> | undefined;

  return (words) => {
    // Built when first needed, so that the phrases add little to the app's launch.
    const stepsFor = (firstSteps ??= byWord(firstStepsOf(phrases)));
    const spans: Span[] = [];

    words.forEach((word, start) => {
      const steps = stepsFor.get(word);
      const end = steps ? furthestEnd(steps, words, start) : NO_MATCH;
      if (end !== NO_MATCH) spans.push({ start, end });
    });

    return spans;
  };
}

function byWord(steps: Step[]): Map<string, Step[]> {
  const groups = new Map<string, Step[]>();

  for (const step of steps) {
    if (step.word === ANY_WORD || step.word === ANY_NUMBER) {
      throw new Error(`A phrase cannot start with "${step.word}".`);
    }
    groups.set(step.word, [...(groups.get(step.word) ?? []), step]);
  }

  return groups;
}

/** Where the longest phrase that goes on with one of these steps ends. */
function furthestEnd(steps: Step[], words: string[], position: number): number {
  const word = words[position];
  if (word === undefined) return NO_MATCH;

  let furthest = NO_MATCH;

  for (const step of steps) {
    if (!fits(step, word)) continue;

    const endHere = step.endsPhrase ? position + 1 : NO_MATCH;
    const end = Math.max(endHere, furthestEnd(step.next, words, position + 1));
    if (end !== NO_MATCH) furthest = Math.max(furthest, step.isContext ? position : end);
  }

  return furthest;
}

function fits(step: Step, word: string): boolean {
  if (step.word === ANY_WORD) return !NEVER_SKIPPED.has(word);
  if (step.word === ANY_NUMBER) return DIGITS.test(word);

  return step.word === word;
}
