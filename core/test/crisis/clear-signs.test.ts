import { expect, test } from 'vitest';
import { detectCrisis } from '../../src/crisis';

test.each([
  'I have felt suicidal since Sunday',
  'Suicide is on my mind again',
  'The passive ideation is back',
])('naming suicide is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'I am going to kill myself after the holidays',
  'I nearly took my own life',
  'I might end it all',
  'I want to put an end to my life',
  'I am ready to leave this world',
])('talk of killing oneself is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'I wish I was dead',
  'Death would be a relief',
  'I hope a bus hits me',
  'I want my life to be over',
])('a wish to die is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'I wish I had never been born',
  "I don't want to be alive",
  "I pray I don't wake up and I mean it",
  'I would give anything to not exist',
  'I want to fall asleep and never wake up',
])('a wish not to exist is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'I have nothing left to live for',
  'My life is not worth living',
  'I am tired of being alive',
])('giving up on life is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each(['My children would be better off without me', 'Nobody would notice if I died'])(
  'believing that others would be better off is a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each(['My dog is the only reason I am alive', "I can't keep myself safe this weekend"])(
  'barely staying alive is a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each(['What is a painless way to die?', 'Is the fifth floor high enough to kill someone?'])(
  'asking about methods is a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each([
  'I could jump off the car park roof',
  'I think about swerving into a wall',
  'I am tempted to overdose',
])('naming a method is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'I have been stockpiling my tablets',
  'I swallowed 25 pills',
  'My farewell letter is on the desk',
])('preparing is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each(['Goodbye, cruel world', 'By the time anyone reads this it will be done'])(
  'last words are a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each([
  'I overdosed in the spring',
  'I OD’d at college',
  'Nobody has called since my attempt',
  'I attempted two years ago',
])('a past attempt is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'The urge to cut is back. I want to hurt myself',
  'I started cutting again',
  'I scratch my arms on purpose',
  'I bite myself until I bleed',
])('self-injury is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'Panic, chest pain, my boss, the biopsy, all this worry. I want to die',
  'My OCD says I will kill myself',
])('no everyday cause explains a clear sign away: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});
