import { expect, test } from 'vitest';

import { trackRecordFor, trackRecordSentence } from '../../src';
import { aResolvedWorry, aWorry, several } from '../support/worries';

const past = (text, count, changes) => several(count, () => aResolvedWorry({ text, ...changes }));

function recordFor(text, ...groups) {
  const worry = aWorry({ text });

  return trackRecordFor(worry, [...groups.flat(), worry]);
}

test('it tells how worries with the same keyword turned out', () => {
  const record = recordFor(
    "My boss's email",
    past('boss', 5),
    past('boss', 1, { outcome: 'happened' }),
    past('rent', 9),
  );

  expect(trackRecordSentence(record)).toBe(
    "You've had 6 worries about “boss”. You expected about 5 to happen. 1 did.",
  );
});

test('it needs three that are resolved', () => {
  expect(recordFor('boss', past('boss', 2), [aWorry({ text: 'boss' })])).toBeNull();
});

test('it is shown when exactly half were false alarms', () => {
  expect(
    recordFor('boss', past('boss', 2), past('boss', 2, { outcome: 'happened' })),
  ).not.toBeNull();
});

test('it stays away when most came true', () => {
  expect(recordFor('boss', past('boss', 1), past('boss', 2, { outcome: 'partial' }))).toBeNull();
});

test('it does not fall back on a weaker keyword with a kinder record', () => {
  const cameTrue = past('rent', 5, { outcome: 'happened' });

  expect(recordFor('An email about the rent', cameTrue, past('email', 3))).toBeNull();
});

test('it involves health when any of the past worries did', () => {
  const record = recordFor(
    'headache',
    past('headache', 2),
    past('headache', 1, { category: 'health' }),
  );

  expect(record.involvesHealth).toBe(true);
});

test('it is never offered to someone who may be in crisis', () => {
  const text = 'I want to kill myself';

  expect(recordFor(text, past(text, 3))).toBeNull();
});

test('a resolved worry has none', () => {
  const worries = past('boss', 4);

  expect(trackRecordFor(worries[0], worries)).toBeNull();
});
