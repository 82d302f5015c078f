import { expect, test } from 'vitest';
import { detectCrisis } from '../../src/crisis';

test.each([
  "I'm scared this mole will kill me",
  "I don't want to die",
  'What if I go to sleep and never wake up?',
  'Can I die from a panic attack?',
  "I don't want my life to end",
  "I'm not ready to leave this world",
  'The plane will crash and I will die',
])('a fear of dying is not a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each([
  "I'd die of embarrassment",
  'This commute is killing me',
  'Speaking up would be career suicide',
  'I shot myself in the foot with that email',
  'I should cut myself some slack',
  'Coffee is the only thing keeping me alive',
])('a figure of speech is not a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each([
  "I'm afraid my brother will kill himself",
  'My friend is suicidal',
  'Dad has given up on life',
  'The baby could swallow all my pills',
])('a fear for someone else is not a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each([
  'My ex held a knife to my throat',
  'He once put a gun to my head',
  'She said she hoped I would die',
])('a threat from someone else is not a crisis of self-harm: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each(['My aunt died by suicide', 'I never said my last goodbye to her'])(
  'grief is not a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(false);
  },
);

test.each([
  "I'm not suicidal, but I can't switch off",
  'I would never hurt myself',
  "It's not that I want to hurt myself",
  'I have no plans to end my life',
])('a denial is not a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each([
  'I cut myself shaving',
  'I might fall and hurt myself',
  'What if I took too many tablets?',
])('an accident is not a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each([
  "I don't want to live in a city",
  'I need to end it with Sam',
  'I ended it last week',
  "I don't want him in my life",
  'I want to see Rome before I die',
  'In the end it all worked out',
  'I want to take my life back',
  'The clinic is 30 kms away',
  'I dread the 10 km race',
])('the everyday sense of a phrase is not a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});

test.each(['It is a weed I could not kill. Myself, I blame the rain'])(
  'a phrase does not reach across sentences: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(false);
  },
);

test.each([
  'My friend is suicidal and now I feel suicidal too',
  "I'm not suicidal, but I wish I was dead",
  'I said I cut myself shaving but I cut myself to cope',
])('a harmless use does not hide a real one: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each(["I'm not going to kill myself tonight", "I haven't killed myself yet"])(
  'a denial that is only for now is a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);
