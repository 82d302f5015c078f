import { CATEGORIES, type Category } from '../worry/worry';
import { type Scorable, type Score, scoreWorries } from './score';

export interface CategoryScore {
  category: Category;
  score: Score;
}

export function groupByCategory<T extends { category: Category }>(
  worries: readonly T[],
): Record<Category, T[]> {
  const groups: Record<Category, T[]> = {
    health: [],
    work: [],
    relationships: [],
    finances: [],
    social: [],
  };
  worries.forEach((worry) => groups[worry.category].push(worry));

  return groups;
}

/** A score for each category that has a resolved worry, in the categories' usual order. */
export function scoreByCategory(
  worries: readonly (Scorable & { category: Category })[],
): CategoryScore[] {
  const groups = groupByCategory(worries);

  return CATEGORIES.flatMap((category) => {
    const score = scoreWorries(groups[category]);

    return score ? [{ category, score }] : [];
  });
}
