import { describe, expect, test } from 'vitest';

import { buildInsights, formatPercent, trendSentence } from '../../src';
import { aResolvedWorry, NOW, several, ZONE } from '../support/worries';

const insightsOf = (...groups) => buildInsights(groups.flat(), NOW, ZONE);

function falseAlarms(count, time, probability = 80) {
  return several(count, () => aResolvedWorry({ probability, resolvedAt: Date.parse(time) }));
}

describe('months', () => {
  test('run from the oldest, by when each worry was resolved', () => {
    const { months } = insightsOf(falseAlarms(1, '2027-02-10'), falseAlarms(2, '2026-11-10'));

    expect(months).toMatchObject([
      { start: Date.parse('2026-11-01'), score: { resolved: 2 } },
      { start: Date.parse('2027-02-01'), score: { resolved: 1 } },
    ]);
  });

  test.each([
    ['Europe/London', [2, 1]],
    ['Asia/Tokyo', [1, 2]],
    ['America/New_York', [3]],
  ])('turn at New Year by the clock in %s', (zone, counts) => {
    const times = ['2026-12-31T12:00Z', '2026-12-31T23:59:59.999Z', '2027-01-01T00:00Z'];
    const worries = times.flatMap((time) => falseAlarms(1, time));

    const { months } = buildInsights(worries, NOW, zone);

    expect(months.map(({ score }) => score.resolved)).toEqual(counts);
  });

  test('are not split by a midnight that comes twice', () => {
    const times = ['2026-11-01T00:30-04:00', '2026-11-01T00:30-05:00', '2026-11-20T12:00-05:00'];
    const worries = times.flatMap((time) => falseAlarms(1, time));

    expect(buildInsights(worries, NOW, 'America/Havana').months).toHaveLength(1);
  });
});

describe('the trend', () => {
  const nameMonth = (time) => new Date(time).toISOString().slice(0, 7);
  const trendOf = (...groups) => trendSentence(insightsOf(...groups).trend, nameMonth);

  test.each([
    [80, 20, 'Your accuracy has improved: 36% before 2027-02, and 96% since.'],
    [20, 15, 'Your accuracy has held steady: 96% before 2027-02, and 98% since.'],
    [20, 30, 'Your accuracy has dipped: 96% before 2027-02, and 91% since.'],
  ])('from false alarms at %i percent to ones at %i reads "%s"', (before, after, sentence) => {
    expect(trendOf(falseAlarms(5, '2027-01-10', before), falseAlarms(5, '2027-02-10', after))).toBe(
      sentence,
    );
  });

  test('is too early to tell from one month', () => {
    expect(trendOf(falseAlarms(20, '2027-01-10'))).toBe("It's too early to tell.");
  });

  test('is too early to tell when the second month has four results', () => {
    expect(trendOf(falseAlarms(5, '2027-01-10'), falseAlarms(4, '2027-02-10', 0))).toBe(
      "It's too early to tell.",
    );
  });

  test('is not swung by one good month among larger ones', () => {
    const usual = ['2026-11-10', '2026-12-10', '2027-01-10'].flatMap((day) =>
      falseAlarms(30, day, 50),
    );

    expect(trendOf(usual, falseAlarms(5, '2027-02-10', 0))).toBe(
      'Your accuracy has held steady: 75% before 2027-01, and 79% since.',
    );
  });
});

describe('lately', () => {
  test('shows a recovery that the running score hides', () => {
    const { score, lately } = insightsOf(
      falseAlarms(100, '2027-01-10', 80),
      falseAlarms(10, '2027-02-10', 20),
    );

    const shown = [score, lately.earlier, lately.recent].map(({ calibration }) =>
      formatPercent(calibration),
    );

    expect(shown).toEqual(['41%', '36%', '96%']);
  });

  test('waits for five earlier worries to compare with', () => {
    expect(insightsOf(falseAlarms(14, '2027-01-10')).lately).toBeNull();
  });
});
