import { expect, test } from 'vitest';

import {
  falseAlarmSentence,
  formatGap,
  formatPercent,
  gapSentence,
  headlineSentence,
  listInWords,
  scoreWorries,
} from '../../src';

function scoreOf(probability, outcomes) {
  return scoreWorries(outcomes.map((outcome) => ({ probability, outcome })));
}

test.each([
  [70, ['not'], "You gave this worry 70%. It didn't happen."],
  [70, ['partial'], 'You gave this worry 70%. It partly happened.'],
  [70, ['happened'], 'You gave this worry 70%. It happened.'],
  [70, ['not', 'not', 'not'], 'You expected about 2 of these 3 to happen. None did.'],
  [70, ['not', 'not', 'happened'], 'You expected about 2 of these 3 to happen. 1 did.'],
  [
    50,
    ['partial', 'happened'],
    'You expected about 1 of these 2 to happen. 1 did, and 1 partly did.',
  ],
  [10, ['not', 'partial'], 'You expected almost none of these 2 to happen. 1 partly did.'],
])('the headline for %i percent with outcomes %j is "%s"', (probability, outcomes, sentence) => {
  expect(headlineSentence(scoreOf(probability, outcomes))).toBe(sentence);
});

test.each([
  [80, 'not', 'Your predictions ran 80 points above what happened.'],
  [50, 'partial', 'On average, your predictions matched what happened.'],
  [70, 'happened', 'Things happened more often than you predicted, by 30 points.'],
])('the gap for %i percent with outcome %s reads "%s"', (probability, outcome, sentence) => {
  expect(gapSentence(scoreOf(probability, [outcome]))).toBe(sentence);
});

test.each([
  [['not'], 'Your 1 resolved worry was a false alarm.'],
  [['partial'], "Your 1 resolved worry wasn't a false alarm."],
  [['happened', 'partial'], 'None of your 2 resolved worries was a false alarm.'],
  [['not', 'happened'], "1 of your 2 resolved worries didn't happen."],
])('the false alarms in %j read "%s"', (outcomes, sentence) => {
  expect(falseAlarmSentence(scoreOf(50, outcomes))).toBe(sentence);
});

test.each([
  [41.6, '+42'],
  [-0.4, '0'],
  [-7.5, '−8'],
])('a gap of %d is written %s', (gap, text) => {
  expect(formatGap(gap)).toBe(text);
});

test.each([
  [0.684, '68%'],
  [23 / 40, '58%'],
  [29 / 200, '15%'],
])('%d is written %s', (fraction, text) => {
  expect(formatPercent(fraction)).toBe(text);
});

test.each([
  [['Work'], 'Work'],
  [['Health', 'Work', 'Social'], 'Health, Work and Social'],
])('%j is listed as "%s"', (items, text) => {
  expect(listInWords(items)).toBe(text);
});
