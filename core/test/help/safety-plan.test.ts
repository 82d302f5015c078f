import { expect, test } from 'vitest';

import { canSaveSafetyPlan, isSafetyPlanEmpty, readSafetyPlan, toolSessions } from '../../src';
import { aSafetyPlan, aSavedSafetyPlan } from '../support/safety-plans';

const SISTER = { name: 'My sister', phone: '202 555 0123' };
const DOCTOR = { name: 'My doctor', phone: '' };

test('a saved plan reads back as it was written', () => {
  const parts = {
    warningSigns: 'No sleep',
    whatHelps: 'A walk\n\nMusic\n\nTea',
    saferSpace: 'Hand over the car keys',
    people: [SISTER, DOCTOR],
  };

  expect(readSafetyPlan([aSavedSafetyPlan({ id: 'only', ...parts })])).toEqual({
    ...parts,
    sessionIds: ['only'],
  });
});

test("two phones' plans are read as one, without repeats", () => {
  const earlier = aSavedSafetyPlan({
    id: 'a',
    savedAt: 1,
    whatHelps: 'Tea\nA walk',
    people: [SISTER],
  });
  const later = aSavedSafetyPlan({
    id: 'b',
    savedAt: 2,
    whatHelps: 'Tea\nMusic',
    people: [SISTER, DOCTOR],
  });

  expect(readSafetyPlan([later, earlier])).toMatchObject({
    whatHelps: 'Tea\nA walk\nMusic',
    people: [SISTER, DOCTOR],
    sessionIds: ['a', 'b'],
  });
});

test('a person left blank is not saved', () => {
  const session = aSavedSafetyPlan({ people: [{ name: ' ', phone: '' }, SISTER] });

  expect(readSafetyPlan([session]).people).toEqual([SISTER]);
});

test("an exercise's answers are no part of the plan", () => {
  const exercise = { ...aSavedSafetyPlan({ whatHelps: 'Tea' }), techniqueId: 'tipp' };

  expect(isSafetyPlanEmpty(readSafetyPlan([exercise]))).toBe(true);
});

test('the plan is not listed among the exercises done', () => {
  expect(toolSessions([aSavedSafetyPlan({ whatHelps: 'Tea' })])).toEqual([]);
});

test.each([
  ['', true],
  ['+44 7700 900123', true],
  ['\u202d(202)\u00a0555\u20110123\u202c', true],
  ['ask at the desk', false],
  ['202 555 0123 ext. 4', false],
  ['555 0123, 555 0124', false],
])('whether the number "%s" can be saved', (phone, expected) => {
  expect(canSaveSafetyPlan(aSafetyPlan({ people: [{ ...SISTER, phone }] }))).toBe(expected);
});

test('a part over 1,000 characters cannot be saved', () => {
  expect(canSaveSafetyPlan(aSafetyPlan({ whatHelps: 'a'.repeat(1001) }))).toBe(false);
});
