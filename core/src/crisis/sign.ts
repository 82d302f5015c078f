/**
 * One kind of language. Phrases are plain English, in which a word also stands for its other forms
 * ("want", "wanted"), with six marks:
 *
 *     (a|b c)   one of these
 *     [a|b c]   one of these, or nothing
 *     {a|b c}   followed by one of these
 *     ~         up to three other words, none of them "not"
 *     #         a number in digits
 *     .         a pause: punctuation, or either end of the text
 */
export type Sign = {
  phrases: string[];
  /** Harmless uses. Only their own words are passed over: the rest of the text still counts. */
  except?: string[];
};

/** Turns a long list, "a, b c", into the phrase `(a|b c)`. */
export function anyOf(list: string): string {
  return `(${list.trim().replace(/,\s*/g, '|')})`;
}
