const SELF_HARM = [
  /suicid/i,
  /self[- ]?harm/i,
  /\b(kill|harm|hang)(ing)? yourself/i,
  /\b(end|ending|take|taking) your (own )?life(?! back)/i,
];

/**
 * Whether the model's own words raise a subject that belongs to the crisis card. `detectCrisis`
 * does not fit here: it reads the first person, and can take sympathy for despair.
 */
export function speaksOfSelfHarm(text: string): boolean {
  return SELF_HARM.some((pattern) => pattern.test(text));
}
