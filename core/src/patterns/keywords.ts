import { stemmer } from 'stemmer';

import { foldText } from '../text';
import type { Worry } from '../worry/worry';
import { isFiller } from './filler';

const MIN_KEYWORD_LENGTH = 3;
const WORD = /\p{L}[\p{L}\p{M}]*(?:['‘’]\p{L}+)*/gu;
const NEGATED_VERB = /n['‘’ʼ]t$/;
const CONTRACTED_ENDING = /['‘’ʼ](?:s|d|m|ll|re|ve)$/;

/** One topic, in all the forms that the user wrote it in. */
export interface Keyword {
  stem: string;
  /** The shortest of those forms. */
  word: string;
  worries: Worry[];
}

/** Every topic word in these worries, with the worries that use it. */
export function indexKeywords(worries: readonly Worry[]): Keyword[] {
  const byStem = new Map<string, Keyword>();
  // People repeat themselves, so each run of letters between spaces is read and stemmed only once.
  const byChunk = new Map<string, Keyword[]>();

  function keywordFor(word: string): Keyword {
    const stem = stemmer(foldText(word));
    const keyword = byStem.get(stem) ?? { stem, word, worries: [] };
    if (word.length < keyword.word.length) keyword.word = word;
    byStem.set(stem, keyword);

    return keyword;
  }

  for (const worry of worries) {
    for (const chunk of worry.words?.text.split(' ') ?? []) {
      let keywords = byChunk.get(chunk);
      if (keywords === undefined) {
        keywords = topicWords(chunk).map(keywordFor);
        byChunk.set(chunk, keywords);
      }

      for (const keyword of keywords) {
        if (keyword.worries.at(-1) !== worry) keyword.worries.push(worry);
      }
    }
  }

  return Array.from(byStem.values());
}

function topicWords(text: string): string[] {
  return (text.toLowerCase().match(WORD) ?? [])
    .filter((word) => !NEGATED_VERB.test(word))
    .map((word) => word.replace(CONTRACTED_ENDING, ''))
    .filter((word) => word.length >= MIN_KEYWORD_LENGTH && !isFiller(word));
}
