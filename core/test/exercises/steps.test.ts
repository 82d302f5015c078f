import { describe, expect, test } from 'vitest';

import {
  cueAt,
  EXERCISES,
  labelledAnswers,
  MAX_ANSWER_LENGTH,
  predictionDraft,
  sessionToLog,
  stepProblem,
  stepsToPlay,
} from '../../src';
import { aSession } from '../support/exercises';

const solveOrShelve = EXERCISES['solve-or-shelve'];
const [worryStep, forkStep, optionalStep] = solveOrShelve.steps;
const keysOf = (steps) => steps.map(({ key }) => key);

test.each([
  ['Yes, there is something I can do', ['worry', 'kind', 'step', 'when']],
  ['No, not right now', ['worry', 'kind', 'worryTime', 'meanwhile']],
])('"%s" leads down its own branch', (kind, keys) => {
  expect(keysOf(stepsToPlay(solveOrShelve, { kind }, false))).toEqual(keys);
});

test('the count of steps includes a branch before one is chosen', () => {
  expect(stepsToPlay(solveOrShelve, {}, false)).toHaveLength(4);
});

test('a saved worry is not asked for again', () => {
  expect(keysOf(stepsToPlay(solveOrShelve, {}, true))).not.toContain('worry');
});

test.each([
  ['a blank required answer', worryStep, '  ', 'Write a few words to go on.'],
  ['an unmade required choice', forkStep, undefined, 'Choose one to go on.'],
  [
    'an overlong answer',
    optionalStep,
    'a'.repeat(MAX_ANSWER_LENGTH + 1),
    'Keep it to 1000 characters or fewer.',
  ],
])('%s stops the step with its reason', (_, step, answer, problem) => {
  expect(stepProblem(step, answer)).toBe(problem);
});

test.each([
  ['left blank', ''],
  ['as long as the limit', '🌳'.repeat(MAX_ANSWER_LENGTH)],
])('an optional answer may be %s', (_, answer) => {
  expect(stepProblem(optionalStep, answer)).toBeUndefined();
});

test('a rating is summed up with its unit', () => {
  expect(labelledAnswers(EXERCISES['weigh-the-evidence'], { beliefBefore: '0' })).toEqual([
    { key: 'beliefBefore', label: 'How much I believed it', text: '0%' },
  ]);
});

test.each([
  [0, 'Tense'],
  [4999, 'Tense'],
  [5000, 'Let go'],
  [10_000, undefined],
])('%i ms into a ten-second step, the cue is %s', (elapsed, cue) => {
  expect(cueAt({ seconds: 10, cues: ['Tense', 'Let go'] }, elapsed)).toBe(cue);
});

describe('a logged session', () => {
  const logged = (answers) => sessionToLog(solveOrShelve, aSession({ answers })).answers;

  test('leaves out the answers of a branch that was left', () => {
    expect(logged({ kind: 'No, not right now', step: 'Call them' })).toEqual({
      kind: 'No, not right now',
    });
  });

  test('keeps the beginning of an overlong answer, in whole characters', () => {
    expect(logged({ worry: '🌳'.repeat(2000) })).toEqual({ worry: '🌳'.repeat(MAX_ANSWER_LENGTH) });
  });
});

test('an experiment that was left before its probability offers no prediction', () => {
  const session = aSession({
    techniqueId: 'test-the-fear',
    answers: { prediction: 'They will laugh' },
  });

  expect(predictionDraft(session)).toBeNull();
});
