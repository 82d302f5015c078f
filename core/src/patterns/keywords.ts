import { stemmer } from 'stemmer';

import { foldText } from '../text';
import type { Worry } from '../worry/worry';
import { MIN_WORD_LENGTH, topicWords } from './topic-words';

/** One topic, in all the forms that the user wrote it in. */
export interface Keyword {
  stem: string;
  /** The shortest of those forms. */
  word: string;
  /** In the order that they were given. */
  worries: Worry[];
}

/** Every topic in these worries, with the worries that mention it. */
export function indexKeywords(worries: readonly Worry[]): Keyword[] {
  const byStem = new Map<string, Keyword>();
  // People repeat themselves, so what stands between two spaces is read and stemmed only once.
  const byChunk = new Map<string, Keyword[]>();

  function keywordFor(word: string): Keyword {
    const stem = stemmer(foldText(word));
    const keyword = byStem.get(stem) ?? { stem, word, worries: [] };
    if (word.length < keyword.word.length) keyword.word = word;
    byStem.set(stem, keyword);

    return keyword;
  }

  function readNewChunk(chunk: string): Keyword[] {
    const keywords = topicWords(chunk).map(keywordFor);
    byChunk.set(chunk, keywords);

    return keywords;
  }

  // Hermes has no JIT, and these loops run for every word in the journal. Without one, forEach and
  // the two early returns take a third off the time.
  worries.forEach((worry) => {
    const mention = ({ worries: mentions }: Keyword): void => {
      if (mentions[mentions.length - 1] !== worry) mentions.push(worry);
    };

    worry.words?.text.split(' ').forEach((chunk) => {
      if (chunk.length < MIN_WORD_LENGTH) return;

      const keywords = byChunk.get(chunk) ?? readNewChunk(chunk);
      if (keywords.length === 0) return;

      keywords.forEach(mention);
    });
  });

  return Array.from(byStem.values());
}

/** The most worries first. A tie goes by the alphabet, so that every phone shows the same order. */
export function byStrength(first: Keyword, second: Keyword): number {
  if (first.worries.length === second.worries.length) return first.stem < second.stem ? -1 : 1;

  return second.worries.length - first.worries.length;
}
