import { DAY, HOUR } from '@predictions/core';
import { aResolvedWorry, aWorry, NOW, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

test('the empty state leads to a first worry', async () => {
  const { pathname } = await openApp();
  expect(screen.getByText('No worries logged yet')).toBeOnTheScreen();

  await tap('Log a worry');

  expect(pathname()).toBe('/worries/new');
});

test('with nothing resolved there is no score', async () => {
  await openApp({ worries: [aWorry()] });

  expect(screen.getByRole('img', { name: 'No accuracy score yet' })).toBeOnTheScreen();
  expect(screen.queryByText(/NaN/)).toBeNull();
});

test('the headline sets what was expected beside what happened', async () => {
  const falseAlarms = several(9, () => aResolvedWorry({ probability: 70 }));

  await openApp({
    worries: [...falseAlarms, aResolvedWorry({ probability: 70, outcome: 'happened' })],
    records: { milestone: [{ id: 'milestone-5', threshold: 5, reachedAt: NOW, seen: true }] },
  });

  expect(screen.getByText('You expected about 7 of these 10 to happen. 1 did.')).toBeOnTheScreen();
});

test('worries are listed by deadline', async () => {
  await openApp({
    worries: [
      aWorry({ text: 'A later fear', deadline: NOW + DAY }),
      aWorry({ text: 'A sooner fear', deadline: NOW + HOUR }),
    ],
  });

  const [first, second] = screen.getAllByText(/^A \w+ fear$/);
  expect(first).toHaveTextContent('A sooner fear');
  expect(second).toHaveTextContent('A later fear');
});

test('a row turns "Ready to resolve" while the screen is open', async () => {
  const { clock } = await openApp({ worries: [aWorry({ deadline: NOW + HOUR })] });
  expect(screen.queryByText('Ready to resolve')).toBeNull();

  await happen(() => clock.advance({ hours: 1 }));

  expect(screen.getByText('Ready to resolve')).toBeOnTheScreen();
});

test('"Hide scores" leaves no score on Home', async () => {
  await openApp({ worries: [aResolvedWorry()], preferences: { scoresHidden: true } });

  expect(screen.queryByLabelText(/accuracy|false alarm/i)).toBeNull();
});
