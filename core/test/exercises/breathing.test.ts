import { expect, test } from 'vitest';

import {
  BOX_BREATH,
  BREATH_WITHOUT_HOLDS,
  breathAt,
  breathingDuration,
  HOUR,
  SECOND,
} from '../../src';

test.each([
  [0, 'Breathe in', 4],
  [3999, 'Breathe in', 1],
  [4000, 'Hold', 4],
  [8000, 'Breathe out', 4],
  [12_000, 'Hold', 4],
  [16_000, 'Breathe in', 4],
  [HOUR + 9500, 'Breathe out', 3],
])('%i ms into box breathing: %s, %i', (elapsed, instruction, secondsLeft) => {
  expect(breathAt(BOX_BREATH, elapsed)).toMatchObject({ phase: { instruction }, secondsLeft });
});

test('without holds, a long breath out follows straight on', () => {
  expect(breathAt(BREATH_WITHOUT_HOLDS, 4 * SECOND)).toMatchObject({
    phase: { instruction: 'Breathe out' },
    secondsLeft: 6,
  });
});

test('a minute of box breathing is four whole rounds', () => {
  expect(breathingDuration(BOX_BREATH, 1)).toBe(64 * SECOND);
});
