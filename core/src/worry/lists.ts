import { foldText } from '../text';
import {
  type Category,
  isResolved,
  type Outcome,
  type Resolved,
  type Worry,
  type WorryFacts,
} from './worry';

/** The worries that still wait for an outcome, the soonest deadline first. */
export function openWorries<T extends WorryFacts>(worries: readonly T[]): T[] {
  return worries
    .filter((worry) => worry.outcome === null)
    .sort(
      (first, second) => first.deadline - second.deadline || first.createdAt - second.createdAt,
    );
}

/** The worries that have an outcome, the most recently resolved first. */
export function resolvedWorries<T extends WorryFacts>(worries: readonly T[]): Resolved<T>[] {
  return worries.filter(isResolved).sort((first, second) => second.resolvedAt - first.resolvedAt);
}

export interface WorryFilter {
  /** Every word of it must appear, whatever its case and accents. */
  query: string;
  category: Category | null;
  outcome: Outcome | null;
}

export const NO_FILTER: WorryFilter = { query: '', category: null, outcome: null };

/** Makes a search over these worries. Their words are folded once, not at every keystroke. */
export function createWorrySearch<T extends Worry>(
  worries: readonly T[],
): (filter: WorryFilter) => T[] {
  let foldedWords: string[] = [];

  function mentioning(terms: string[]): T[] {
    if (foldedWords.length === 0) foldedWords = worries.map(everythingWritten).map(foldText);

    return worries.filter((_, index) => terms.every((term) => foldedWords[index]?.includes(term)));
  }

  return ({ query, category, outcome }) => {
    const terms = foldText(query).match(/\S+/g);

    return (terms ? mentioning(terms) : worries).filter(
      (worry) =>
        (category === null || worry.category === category) &&
        (outcome === null || worry.outcome === outcome),
    );
  };
}

function everythingWritten({ words, reflection }: Worry): string {
  return [
    words?.text,
    words?.worst,
    words?.best,
    words?.likely,
    reflection?.note,
    reflection?.coping,
  ].join('\n');
}
