import { DAY } from '@predictions/core';
import { aResolvedWorry, aWorry, NOW } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

function aWorryFrom(weeksAgo, changes) {
  const time = NOW - weeksAgo * 7 * DAY;

  return aResolvedWorry({ createdAt: time - DAY, deadline: time, resolvedAt: time, ...changes });
}

test('a week with no worries is a quiet week', async () => {
  await openApp({ at: '/weekly' });

  expect(screen.getByText('A quiet week')).toBeOnTheScreen();
});

test('someone who began this week is told when the first report comes', async () => {
  await openApp({ worries: [aWorry({ createdAt: NOW })], at: '/weekly' });

  expect(screen.getByText('Your first report comes on Monday')).toBeOnTheScreen();
});

test('an earlier week is a tap away', async () => {
  await openApp({ worries: [aWorryFrom(2)], at: '/weekly' });

  await tap('Earlier week');

  expect(screen.getByText('You logged 1 worry, on Tuesday.')).toBeOnTheScreen();
});

test.each(['Earlier week', 'Later week'])(
  'with only last week to show, "%s" is off',
  async (name) => {
    await openApp({ worries: [aWorryFrom(1)], at: '/weekly' });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test("a week's card shows only that week's results", async () => {
  const worries = [aWorryFrom(1, { probability: 20 }), aWorryFrom(2, { probability: 100 })];
  await openApp({ worries, at: '/weekly' });

  await tap('Share this week');

  expect(screen.getByRole('img', { name: 'Accuracy 96%' })).toBeOnTheScreen();
  expect(screen.getByText(/^The week of/)).toBeOnTheScreen();
});

test('a link to the card of a week that cannot exist shows the all-time card', async () => {
  await openApp({ worries: [aWorryFrom(1)], at: '/share?weeksAgo=1e99' });

  expect(screen.getByText('So far')).toBeOnTheScreen();
});
