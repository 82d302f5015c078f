import { isFiller } from './filler';

export const MIN_WORD_LENGTH = 3;

const WORD = /\p{L}+(?:['’]\p{L}+)*/gu;
/** An ending such as the one in "boss's" or "she'll", or the whole of a word such as "won't". */
const CONTRACTION = /['’ʼ](?:s|d|m|ll|re|ve)$|^.*n['’ʼ]t$/;

/** The words in this text that could name a topic, in lower case. */
export function topicWords(text: string): string[] {
  return (text.normalize().toLowerCase().match(WORD) ?? [])
    .map((word) => word.replace(CONTRACTION, ''))
    .filter((word) => word.length >= MIN_WORD_LENGTH && !isFiller(word));
}
