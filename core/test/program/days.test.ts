import { describe, expect, test } from 'vitest';

import {
  CATEGORIES,
  DAY,
  dayContent,
  fixedFocus,
  FOCUSED_DAYS,
  keptWording,
  KEYWORD_PLACEHOLDER,
  lessonTemplate,
  MAX_LESSON_LENGTH,
  practiceFor,
  programWeek,
} from '../../src';
import { aFinishedDay, aProgramRecord, aSession, aStart } from '../support/exercises';
import { aResolvedWorry, aWorry, NOW } from '../support/worries';

const TRACKS = [...CATEGORIES, null];

describe.each(FOCUSED_DAYS)('day %i', (day) => {
  const templates = (hasKeyword) =>
    TRACKS.map((category) => lessonTemplate({ day, category, hasKeyword }));

  test('has a different lesson for each category, besides the default', () => {
    expect(new Set(templates(false)).size).toBe(TRACKS.length);
  });

  test('has no placeholder when there is no keyword', () => {
    expect(templates(false).join()).not.toContain(KEYWORD_PLACEHOLDER);
  });

  test('has templates that fit the room kept for their rewording', () => {
    expect(templates(true).filter(({ length }) => length > MAX_LESSON_LENGTH)).toEqual([]);
  });

  test('shows the keyword exactly as it was written', () => {
    expect(dayContent(day, { category: 'finances', keyword: '$&' }).lesson.at(-1)).toContain(
      '“$&”',
    );
  });
});

test.each([
  [['work'], 'decatastrophizing'],
  [['intrusive'], 'leaves-on-a-stream'],
  [['health'], 'leaves-on-a-stream'],
])("for %j, day 2's practice is %s", (types, id) => {
  expect(practiceFor(dayContent(2, null), types).id).toBe(id);
});

test('of two focuses fixed at the same moment, every phone takes the same one', () => {
  const records = TRACKS.map((category) => aProgramRecord('focused', { category, keyword: null }));

  expect(fixedFocus(records)).toBe(fixedFocus([...records].reverse()));
});

describe('kept wording', () => {
  const request = { day: 4, category: 'work', hasKeyword: true };
  const kept = aProgramRecord('worded', { day: 4, category: 'work', lesson: 'About {keyword}' });

  test('is used for the lesson that it was made for', () => {
    expect(keptWording([kept], request)).toBe('About {keyword}');
  });

  test.each([
    ['another day', { day: 5 }],
    ['another category', { category: 'health' }],
    ['a focus with no keyword', { hasKeyword: false }],
  ])('is not used for %s', (_, change) => {
    expect(keptWording([kept], { ...request, ...change })).toBeNull();
  });
});

describe('the week in numbers', () => {
  const records = [aStart(NOW - 6 * DAY), aFinishedDay(7, { at: NOW })];

  test('counts worries from the start to the end of day 7', () => {
    const worries = [-7, -6, 0, 1].map((days) => aWorry({ createdAt: NOW + days * DAY }));

    expect(programWeek(records, worries, []).worriesLogged).toBe(2);
  });

  test('scores an older worry that was resolved during the program', () => {
    const worry = aResolvedWorry({ createdAt: NOW - 30 * DAY });

    expect(programWeek(records, [worry], []).score).toMatchObject({ falseAlarms: 1 });
  });

  test('counts only finished exercises', () => {
    const sessions = [
      aSession(),
      aSession({ completed: false }),
      aSession({ techniqueId: 'safety-plan' }),
    ];

    expect(programWeek(records, [], sessions).exercisesDone).toBe(1);
  });
});
