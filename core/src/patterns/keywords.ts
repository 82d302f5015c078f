import { stemmer } from 'stemmer';

import { foldText } from '../text';
import type { Worry } from '../worry/worry';
import { type TopicWord, topicWordsIn } from './topic-words';

// The forms of a keyword all begin with the same few letters. Stemming is slow and most of a
// journal's words are rare, so only the families of words that could matter are ever stemmed.
const FAMILY_LETTERS = 3;

/** One topic, in all the forms that the user wrote it in. Its `word` is the shortest of them. */
export interface Keyword extends TopicWord {
  stem: string;
}

/** The keywords that the most worries mention, the strongest first. */
export function strongestKeywords(worries: readonly Worry[], limit: number): Keyword[] {
  const words = topicWordsIn(worries);
  const contenders = familiesThatCouldRank(words, limit);

  return mergeForms(words.filter((entry) => contenders.has(familyOf(entry)))).slice(0, limit);
}

/** The keyword of this worry that the most others share. Its worries include this one. */
export function mostSharedKeyword(worry: Worry, others: readonly Worry[]): Keyword | undefined {
  const families = new Set(topicWordsIn([worry]).map(familyOf));
  const related = topicWordsIn([worry, ...others]).filter((entry) => families.has(familyOf(entry)));

  return mergeForms(related).find((keyword) => keyword.worries.includes(worry));
}

function familyOf({ word }: TopicWord): string {
  return word.slice(0, FAMILY_LETTERS);
}

/** A family's best keyword has no fewer worries than its top word, and no more than all its words. */
function familiesThatCouldRank(words: TopicWord[], limit: number): Set<string> {
  const byName = new Map<string, { name: string; atLeast: number; atMost: number }>();

  for (const entry of words) {
    const name = familyOf(entry);
    const family = byName.get(name) ?? { name, atLeast: 0, atMost: 0 };
    family.atLeast = Math.max(family.atLeast, entry.worries.length);
    family.atMost += entry.worries.length;
    byName.set(name, family);
  }

  const families = Array.from(byName.values()).sort(
    (first, second) => second.atLeast - first.atLeast,
  );
  const toReach = families[limit - 1]?.atLeast ?? 0;

  return new Set(families.filter(({ atMost }) => atMost >= toReach).map(({ name }) => name));
}

function mergeForms(words: TopicWord[]): Keyword[] {
  const byStem = new Map<string, Keyword>();

  for (const { word, worries } of words) {
    const stem = stemmer(foldText(word));
    const keyword = byStem.get(stem);

    if (keyword === undefined) {
      byStem.set(stem, { stem, word, worries });
    } else {
      keyword.worries = Array.from(new Set([...keyword.worries, ...worries]));
      if (word.length < keyword.word.length) keyword.word = word;
    }
  }

  return Array.from(byStem.values()).sort(byStrength);
}

/** A tie goes by the alphabet, so that every phone shows the same order. */
function byStrength(first: Keyword, second: Keyword): number {
  if (first.worries.length === second.worries.length) return first.stem < second.stem ? -1 : 1;

  return second.worries.length - first.worries.length;
}
