import { describe, expect, test } from 'vitest';

import {
  bandSentence,
  buildInsights,
  cameTrueSentence,
  EMPTY_REFLECTION,
  misjudgedSentence,
} from '../../src';
import { aResolvedWorry, aWorry, NOW, several, ZONE } from '../support/worries';

const insightsOf = (...groups) => buildInsights(groups.flat(), NOW, ZONE);
const resolved = (count, changes) => several(count, () => aResolvedWorry(changes));

test('open worries do not count towards the three that insights need', () => {
  expect(insightsOf(resolved(2), [aWorry()])).toBeNull();
});

test('three resolved worries give insights', () => {
  expect(insightsOf(resolved(3)).score.resolved).toBe(3);
});

describe('the most misjudged category', () => {
  const sentenceFor = (...groups) => misjudgedSentence(insightsOf(...groups).mostMisjudged);
  const work = resolved(3, { category: 'work', probability: 60 });

  test('is the one with the largest error', () => {
    expect(sentenceFor(work, resolved(3, { category: 'social', probability: 90 }))).toBe(
      'You misjudge Social most: you predicted 90% on average, and 0% came true.',
    );
  });

  test('may be one that was feared too little', () => {
    const finances = resolved(3, { category: 'finances', probability: 10, outcome: 'happened' });

    expect(sentenceFor(work, finances)).toMatch('You misjudge Finances most');
  });

  test('needs three resolved worries of its own', () => {
    const social = resolved(2, { category: 'social', probability: 100 });

    expect(sentenceFor(work, social)).toMatch('You misjudge Work most');
  });

  test('is every category in a tie', () => {
    const social = resolved(4, { category: 'social', probability: 60 });

    expect(sentenceFor(work, social)).toBe('You misjudge Work and Social most.');
  });

  test('is never one that was judged perfectly', () => {
    expect(insightsOf(resolved(3, { probability: 0 })).mostMisjudged).toEqual([]);
  });
});

describe('bands of probability', () => {
  test('hold each probability exactly once', () => {
    const { bands } = insightsOf(several(21, (step) => aResolvedWorry({ probability: step * 5 })));

    expect(bands.map(({ score }) => score.resolved)).toEqual([4, 4, 4, 4, 5]);
  });

  test('speak of the surest band that has three results', () => {
    const { surestBand } = insightsOf(
      resolved(3, { probability: 20 }),
      resolved(3, { probability: 70 }),
      resolved(1, { probability: 60, outcome: 'happened' }),
      resolved(2, { probability: 90 }),
    );

    expect(bandSentence(surestBand)).toBe('When you said 60 to 75%, it happened 25% of the time.');
  });
});

describe('when it did happen', () => {
  const rated = (count, comparison, outcome = 'happened') =>
    resolved(count, { outcome, reflection: { ...EMPTY_REFLECTION, comparison } });

  test('only the worries with an answer are counted', () => {
    const { cameTrue } = insightsOf(
      rated(2, 'better', 'partial'),
      rated(1, 'worse'),
      rated(4, null),
    );

    expect(cameTrueSentence(cameTrue)).toBe('It was better than you feared 2 out of 3 times.');
  });

  test('a hard record is told as it is', () => {
    const { cameTrue } = insightsOf(rated(3, 'worse'));

    expect(cameTrueSentence(cameTrue)).toBe('So far, it has been at least as hard as you feared.');
  });

  test('a false alarm is never counted', () => {
    expect(insightsOf(rated(3, 'better', 'not')).cameTrue).toBeNull();
  });
});
