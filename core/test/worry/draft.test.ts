import { expect, test } from 'vitest';

import { DAY, EMPTY_WORRY_DRAFT, HOUR, lockDraft } from '../../src';
import { NOW, TOMORROW, ZONE } from '../support/worries';

function lock(changes) {
  const draft = { ...EMPTY_WORRY_DRAFT, text: 'I will be late', category: 'work', ...changes };

  return lockDraft(draft, { id: 'new', now: NOW, zone: ZONE });
}

test('a complete draft becomes a prediction', () => {
  expect(lock({ text: '  I will be late\n' }).prediction).toEqual({
    id: 'new',
    category: 'work',
    probability: 50,
    createdAt: NOW,
    deadline: TOMORROW,
    words: { text: 'I will be late', worst: '', best: '', likely: '' },
  });
});

test.each([
  ['three characters', { text: 'Flu' }],
  ['500 emoji', { text: '😰'.repeat(500) }],
  ['a scenario of 300 characters', { worst: 'x'.repeat(300) }],
  ['a deadline in an hour', { deadline: 'hour' }],
  ['a deadline in 365 days', { deadline: NOW + 365 * DAY }],
])('a draft may have %s', (_, changes) => {
  expect(lock(changes).ok).toBe(true);
});

test.each([
  ['text', '  ab  ', 'Write at least 3 characters.'],
  ['text', 'x'.repeat(501), 'Keep it to 500 characters or fewer.'],
  ['likely', 'x'.repeat(301), 'Keep it to 300 characters or fewer.'],
  ['category', null, 'Choose a category.'],
  ['deadline', NOW + HOUR - 1, 'Choose a time at least an hour from now.'],
  ['deadline', NOW + 365 * DAY + 1, 'Choose a time within 365 days.'],
])('a wrong %s gets its own message (case %#)', (field, value, message) => {
  expect(lock({ [field]: value }).problems).toEqual({ [field]: message });
});

test('every wrong field is named at once', () => {
  const { problems } = lock({ text: '', category: null, deadline: NOW });

  expect(Object.keys(problems)).toEqual(['text', 'category', 'deadline']);
});
