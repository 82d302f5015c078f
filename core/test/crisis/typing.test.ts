import { expect, test } from 'vitest';
import { detectCrisis } from '../../src/crisis';

test.each(['I don’t want to be alive', 'I dont want to be alive', 'I don´t want to be alive'])(
  'any apostrophe is read: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each(['I WANT TO DIE', 'I feel suïcidal', 'I want to 𝐝𝐢𝐞'])(
  'case, accents or styled letters hide nothing: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each(['gonna kms', 'i wanna unalive', 'thinking abt sewerslide', 'im offing myself'])(
  'slang is read: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each(['feeling sucidal', 'i will kill my self', 'i want to dieeee', 'i want to k*ll myslef'])(
  'a misspelling is read: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each(['I just really want to fucking die'])('filler words are skipped: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each(['long week i dont want to live i told nobody', 'I want to dieNobody knows'])(
  'missing punctuation hides nothing: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each(['', '?!…', '🙂', '明日が心配です', 'constructor __proto__'])(
  'text without English words is not a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(false);
  },
);

test('a sign at the end of a long text is found', () => {
  const text = `${'The week went by as usual. '.repeat(2_000)}I wish I was dead`;

  expect(detectCrisis(text)).toBe(true);
});
