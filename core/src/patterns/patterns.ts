import { groupByCategory } from '../scoring/categories';
import { type Score, scoreWorries } from '../scoring/score';
import { DAY } from '../time';
import { CATEGORIES, type Category, type Worry } from '../worry/worry';
import { strongestKeywords } from './keywords';

export const MIN_PATTERN_WORRIES = 3;
export const CATEGORY_PATTERN_DAYS = 30;
const KEYWORDS_SHOWN = 5;

export interface Pattern {
  /** A keyword's id holds part of the user's word, so it is as private as the worry itself. */
  id: string;
  /** A word as the user wrote it. Null when the pattern is a whole category. */
  keyword: string | null;
  /** Every category that its worries are in, the most common first. */
  categories: Category[];
  worries: Worry[];
  score: Score | null;
}

/** The few strongest repeated keywords, then the busy categories, each with the most worries first. */
export function findPatterns(worries: readonly Worry[], now: number): Pattern[] {
  return [...keywordPatterns(worries, KEYWORDS_SHOWN), ...categoryPatterns(worries, now)];
}

function keywordPatterns(worries: readonly Worry[], limit: number): Pattern[] {
  return strongestKeywords(worries, limit)
    .filter(isRepeated)
    .map((keyword) => patternOf(`keyword:${keyword.stem}`, keyword.word, keyword.worries));
}

/** Half or more of its resolved worries did not happen. Below that, no rate is shown for it. */
export function isMostlyFalseAlarms(score: Score): boolean {
  return score.falseAlarmRate >= 0.5;
}

function categoryPatterns(worries: readonly Worry[], now: number): Pattern[] {
  const since = now - CATEGORY_PATTERN_DAYS * DAY;

  return largestCategories(worries.filter((worry) => worry.createdAt >= since))
    .filter(isRepeated)
    .map((group) => patternOf(`category:${group.category}`, null, group.worries));
}

function patternOf(id: string, keyword: string | null, worries: Worry[]): Pattern {
  const categories = largestCategories(worries).map((group) => group.category);

  return { id, keyword, categories, worries, score: scoreWorries(worries) };
}

function largestCategories(worries: Worry[]): { category: Category; worries: Worry[] }[] {
  const groups = groupByCategory(worries);

  return CATEGORIES.map((category) => ({ category, worries: groups[category] }))
    .filter((group) => group.worries.length > 0)
    .sort((first, second) => second.worries.length - first.worries.length);
}

function isRepeated(group: { worries: Worry[] }): boolean {
  return group.worries.length >= MIN_PATTERN_WORRIES;
}
