import { expect, test } from 'vitest';

import { indexKeywords } from '../../src/patterns/keywords';
import { aWorry } from '../support/worries';

function countsIn(...texts) {
  const keywords = indexKeywords(texts.map((text) => aWorry({ text })));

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
  expect(indexKeywords([aWorry({ words: null })])).toEqual([]);
});
