/**
 * One kind of language. Phrases are plain English with five marks:
 *
 *     (a|b c)   one of these
 *     [a|b c]   one of these, or nothing
 *     ~         up to three other words
 *     #         a number in digits
 *     .         a pause: punctuation, or either end of the text
 */
export type Sign = {
  phrases: string[];
  /** Harmless uses. Only their own words are passed over: the rest of the text still counts. */
  except?: string[];
};
