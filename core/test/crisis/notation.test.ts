import { expect, test } from 'vitest';
import { finderFor } from '../../src/crisis/matching';
import { readWords } from '../../src/crisis/words';

const find = (phrase: string, text: string) => finderFor({ phrases: [phrase] })(readWords(text));

test.each([
  ['walk home', 'walking home'],
  ["can't walk", 'cannot walk'],
  ['walk (home|to work)', 'walk to work'],
  ['walk [back] home', 'walk back home'],
  ['walk [back] home', 'walk home'],
  ['walk ~ home', 'walk home'],
  ['walk ~ home', 'walk all the way home'],
  ['walk # miles', 'walk 12 miles'],
  ['walk home .', 'walk home, then eat'],
])('"%s" matches "%s"', (phrase, text) => {
  expect(find(phrase, text)).toHaveLength(1);
});

test.each([
  ['walk', 'sidewalk'],
  ['walk (home|to work)', 'walk to school'],
  ['walk ~ home', 'walk all the long way home'],
  ['walk ~ home', 'walk. Then home'],
  ['walk ~ home', 'walk but not home'],
  ['walk # miles', 'walk many miles'],
  ['walk {home}', 'walk away'],
])('"%s" does not match "%s"', (phrase, text) => {
  expect(find(phrase, text)).toEqual([]);
});

test('words in braces are not part of the match', () => {
  expect(find('walk {to work}', 'we walk to work')).toEqual([{ start: 1, end: 2 }]);
});

test.each([
  ['walk (home', 'left open'],
  ['walk|run', 'outside any bracket'],
  ['~ home', 'cannot start'],
])('the malformed phrase "%s" is refused', (phrase, reason) => {
  expect(() => find(phrase, 'walk home')).toThrow(reason);
});
