import type { AnxietyType } from '../account/preferences';
import { findPatterns } from '../patterns/patterns';
import { CATEGORIES, type Category, type Worry } from '../worry/worry';

/** What days 4 to 7 are about. With no category, they have general content. */
export interface ProgramFocus {
  category: Category | null;
  keyword: string | null;
}

/**
 * The busiest category, and the strongest repeated keyword, from that category if it has one.
 * With no pattern, an anxiety type that is also a category decides.
 */
export function chooseFocus(
  worries: readonly Worry[],
  types: readonly AnxietyType[],
  now: number,
): ProgramFocus {
  const patterns = findPatterns(worries, now);
  const keywords = patterns.filter((pattern) => pattern.keyword !== null);
  const busiest = patterns.find((pattern) => pattern.keyword === null) ?? keywords[0];

  const category =
    busiest?.categories[0] ?? CATEGORIES.find((name) => types.some((type) => type === name));
  const strongest = keywords.find(({ categories }) => categories[0] === category) ?? keywords[0];

  return { category: category ?? null, keyword: strongest?.keyword ?? null };
}
