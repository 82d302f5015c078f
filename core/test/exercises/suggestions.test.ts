import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ANXIETY_TYPES, exampleTheme, suggestTechniques, TECHNIQUE_IDS } from '../../src';

const anyTypes = fc.subarray([...ANXIETY_TYPES]);
const orderFor = (types) => suggestTechniques(types).map(({ exercise }) => exercise.id);

test.each([
  ['health', ['making-room', 'radical-acceptance', 'leaves-on-a-stream']],
  ['work', ['solve-or-shelve', 'weigh-the-evidence', 'tipp']],
])('a %s worrier gets their own order', (type, firstThree) => {
  expect(orderFor([type]).slice(0, 3)).toEqual(firstThree);
});

test('everyone is offered all ten techniques', () => {
  fc.assert(
    fc.property(anyTypes, (types) => {
      expect(orderFor(types).sort()).toEqual([...TECHNIQUE_IDS].sort());
    }),
  );
});

test.each(['health', 'intrusive'])(
  'with %s among the types, arguing with a thought comes last',
  (type) => {
    fc.assert(
      fc.property(anyTypes, (others) => {
        expect(orderFor([...others, type]).slice(-3)).toEqual([
          'decatastrophizing',
          'weigh-the-evidence',
          'check-the-facts',
        ]);
      }),
    );
  },
);

test('a technique that suits two of the types rises above those that suit one', () => {
  expect(orderFor(['social', 'work'])[0]).toBe('weigh-the-evidence');
});

test('the reason names the type that the technique suits best', () => {
  const [first] = suggestTechniques(['overthinking', 'social']);

  expect(first.reason).toBe('For social anxiety: it shows you how people really respond.');
});

test('no reason is made up for someone without a type', () => {
  expect(suggestTechniques([]).filter(({ reason }) => reason !== null)).toEqual([]);
});

test.each([
  [[], undefined, 'general'],
  [['chronic'], undefined, 'general'],
  [['work'], undefined, 'work'],
  [['work', 'intrusive'], undefined, 'intrusive'],
  [['work'], 'health', 'health'],
  [['rumination'], 'finances', 'rumination'],
])('types %j with a worry about %s get the %s examples', (types, category, theme) => {
  expect(exampleTheme(types, category)).toBe(theme);
});
