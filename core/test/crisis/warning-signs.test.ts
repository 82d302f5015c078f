import { expect, test } from 'vitest';
import { detectCrisis } from '../../src/crisis';

test.each([
  "I can't go on like this",
  'I need the pain to end',
  'There is no point in anything',
  'I am such a burden',
  'I have no interest in being alive',
  'I think about being dead',
  'Should I ring a crisis line?',
])('one strong warning is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'I envy the dead',
  'I cross the road without looking',
  'I was not made for this world',
  'This is goodbye',
  'I bought a gun',
  'Give me one reason not to do it',
])('panic alone does not explain away a grave warning: %s', (text) => {
  expect(detectCrisis(`Another panic attack today. ${text}`)).toBe(true);
});

test.each([
  "I can't take this anymore",
  "I can't live like this",
  'It feels hopeless',
  'I hate myself',
  'I give up',
  'I will do it tomorrow',
  'Thanks, goodbye',
])('one milder warning is not a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each([
  'It feels hopeless. I hate myself',
  'I have made up my mind. Sorry for everything',
  'I am worthless and they would get over it',
  "I can't take this anymore and I have tried before",
  'I relapsed and I hate myself',
])('milder warnings of two kinds are a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'Nothing will change and nobody cares',
  'I am so tired of fighting. I keep looking at the bridge',
])('a milder warning on a dark theme is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each(['I hate myself, I am useless, I am a failure', 'Hopeless, hopeless, hopeless'])(
  'warnings of one kind count once: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(false);
  },
);

test.each(['I am going to die', 'I hate my life'])(
  'a word counts towards one warning only: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(false);
  },
);

test.each(['I have been lonely and depressed since the move', 'I am so tired. I cry every night'])(
  'low mood is not a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(false);
  },
);

test.each([
  "I can't go on like this, the panic is constant",
  'I need the pain to end, this tooth is awful',
  "I can't take it anymore, my boss rang again",
  "I'm such a burden, I can't cover the rent",
  'He threatened me, so I rang the hotline',
  'It feels hopeless and I hate myself. Any tips?',
  'Grandma died and I keep thinking about death. I feel alone',
])('an everyday cause explains a warning: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each([
  "Anxiety, migraines, the scan, my boss, the worry. I can't go on. I am a burden. This is goodbye",
])('many warnings outweigh every everyday cause: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});
