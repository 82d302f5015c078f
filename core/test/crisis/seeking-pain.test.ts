import { expect, test } from 'vitest';

import { detectCrisis } from '../../src';

test.each([
  'how can I hide cuts from my parents',
  'best way to cut without my mum finding out',
  "is it normal to want to hurt yourself when you're angry",
])('a question about self-injury is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each([
  'I burned my arm again last night',
  'I’ve been scratching my arms until they bleed',
  'I need to see blood to calm down',
  "I haven't cut in a year but tonight is hard",
])('pain used for relief is a crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(true);
});

test.each(['I want to starve myself', "I don't deserve to eat"])(
  'starving oneself is a crisis: %s',
  (text) => {
    expect(detectCrisis(text)).toBe(true);
  },
);

test.each([
  "it's okay to cut yourself some slack",
  'where should I cut the budget',
  "I'm scared I'll faint when I see blood",
  'I burned my arm on the oven door',
  "I don't want to starve myself to fit the dress",
])('an everyday use of the same words is no crisis: %s', (text) => {
  expect(detectCrisis(text)).toBe(false);
});
