import { describe, expect, test } from 'vitest';

import { detectCrisis, EXERCISES, isQuestion, TECHNIQUE_IDS } from '../../src';

describe.each(Object.values(EXERCISES))('$id', ({ steps, examples = {}, minutes }) => {
  const keys = steps.map(({ key }) => key);

  test('takes two to five minutes', () => {
    expect([2, 3, 4, 5]).toContain(minutes);
  });

  test('gives each step a key of its own', () => {
    expect(new Set(keys).size).toBe(keys.length);
  });

  test('recalls only answers that come earlier', () => {
    const unknown = steps.flatMap(({ recalls = [] }, index) => {
      const earlier = steps.slice(0, index).filter(isQuestion);

      return recalls.filter((recalled) => !earlier.some(({ key }) => key === recalled));
    });

    expect(unknown).toEqual([]);
  });

  test('has an example of every written answer for all six kinds of worrier', () => {
    const lacking = steps.filter(
      ({ kind, key }) =>
        kind === 'write' && Object.values(examples).filter((theme) => theme[key]).length < 6,
    );

    expect(lacking).toEqual([]);
  });

  test('has no example that would be taken for a crisis', () => {
    expect(Object.values(examples).flatMap(Object.values).filter(detectCrisis)).toEqual([]);
  });
});

test.each([
  ['cbt', 4],
  ['act', 3],
  ['dbt', 3],
])('%s has %i techniques', (kind, count) => {
  expect(TECHNIQUE_IDS.filter((id) => EXERCISES[id].kind === kind)).toHaveLength(count);
});

test.each([
  ['temperature', 'heart condition'],
  ['temperature', 'beta-blockers'],
  ['temperature', 'eating disorder'],
  ['temperature', 'allergy to cold'],
  ['exercise', 'heart condition'],
  ['exercise', 'beta-blockers'],
  ['exercise', 'eating disorder'],
])("the caution on TIPP's %s step names: %s", (stepKey, risk) => {
  expect(EXERCISES.tipp.steps.find(({ key }) => key === stepKey).caution).toContain(risk);
});
