import { expect, test } from 'vitest';

import { strongestKeywords } from '../../src/patterns/keywords';
import { aWorry } from '../support/worries';

const worriesAbout = (texts) => texts.map((text) => aWorry({ text }));

function countsIn(...texts) {
  const keywords = strongestKeywords(worriesAbout(texts), 10);

  return Object.fromEntries(keywords.map(({ word, worries }) => [word, worries.length]));
}

test.each([
  [['Boss', "boss's", 'boss’s', 'BOSSES!'], 'boss'],
  [['bills', 'bill', '“bills”', "'bill'"], 'bill'],
  [['café', 'cafés', 'cafes', 'cafe\u0301'], 'café'],
  [['rent?', 'rent😬', 'the\nrent', 'rent/etc'], 'rent'],
])('%j are the one keyword "%s"', (texts, word) => {
  expect(countsIn(...texts)).toEqual({ [word]: 4 });
});

test('a keyword is a word that was written, never its stem', () => {
  expect(countsIn('presentations', 'presentation')).toEqual({ presentation: 2 });
});

test('rare forms of one keyword together outrank a more common word', () => {
  const worries = worriesAbout(['rent', 'rent', 'fail', 'fails', 'failing']);

  expect(strongestKeywords(worries, 1)).toMatchObject([{ word: 'fail' }]);
});

test('words that only begin alike stay apart', () => {
  expect(countsIn('car', 'card', 'career')).toEqual({ car: 1, card: 1, career: 1 });
});

test('a word repeated in one worry counts once', () => {
  expect(countsIn('Bills, bills, another bill')).toEqual({ bill: 1 });
});

test.each([
  "I'm worried that something bad might happen tomorrow",
  'I’m afraid I won’t be able to deal with it',
  "She'll think that I shouldn't have said anything",
  'im really scared i cant do it and dont know why',
  '100% 2027 😱',
])('"%s" names no topic', (text) => {
  expect(countsIn(text)).toEqual({});
});

test.each(['ill', 'news', 'job', 'constructor', 'работа'])('"%s" can be a topic', (word) => {
  expect(Object.keys(countsIn(word))).toEqual([word]);
});

test('a worry whose words cannot be opened has no keywords', () => {
  expect(strongestKeywords([aWorry({ words: null })], 10)).toEqual([]);
});

test('a word for self-harm is never a keyword', () => {
  expect(countsIn('suicidal again', 'suicide', 'self-harm')).toEqual({});
});
