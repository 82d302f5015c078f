import type { Worry } from '../worry/worry';
import { isFiller } from './filler';

const MIN_WORD_LENGTH = 3;
const PLAIN_WORD = /^[a-z]+$/;
const WORD = /\p{L}+(?:['’]\p{L}+)*/gu;
/** An ending such as the one in "boss's" or "she'll", or the whole of a word such as "won't". */
const CONTRACTION = /['’ʼ](?:s|d|m|ll|re|ve)$|^.*n['’ʼ]t$/;

/** A word that could name a topic, in lower case, with the worries that use it. */
export interface TopicWord {
  word: string;
  worries: Worry[];
}

export function topicWordsIn(worries: readonly Worry[]): TopicWord[] {
  const byWord = new Map<string, TopicWord>();
  // People repeat themselves, so what stands between two spaces is picked apart only once.
  const byChunk = new Map<string, TopicWord[]>();

  function entryFor(word: string): TopicWord {
    const entry = byWord.get(word) ?? { word, worries: [] };
    byWord.set(word, entry);

    return entry;
  }

  function readNewChunk(chunk: string): TopicWord[] {
    const entries = wordsIn(chunk).filter(couldBeTopic).map(entryFor);
    byChunk.set(chunk, entries);

    return entries;
  }

  // This runs for every word in the journal. Without a JIT, for...of and at() would slow it.
  worries.forEach((worry) => {
    const noteUse = ({ worries: uses }: TopicWord): void => {
      if (uses.length === 0 || uses[uses.length - 1] !== worry) uses.push(worry);
    };

    worry.words?.text.split(' ').forEach((chunk) => {
      if (chunk.length < MIN_WORD_LENGTH) return;

      const entries = byChunk.get(chunk) ?? readNewChunk(chunk);
      if (entries.length > 0) entries.forEach(noteUse);
    });
  });

  return Array.from(byWord.values());
}

function wordsIn(chunk: string): string[] {
  if (PLAIN_WORD.test(chunk)) return [chunk];

  const words = chunk.normalize().toLowerCase().match(WORD) ?? [];

  return words.map((word) => word.replace(CONTRACTION, ''));
}

function couldBeTopic(word: string): boolean {
  return word.length >= MIN_WORD_LENGTH && !isFiller(word);
}
