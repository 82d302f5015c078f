import { DAY, HOUR } from '@predictions/core';
import {
  aDueWorry,
  aResolvedWorry,
  aWorry,
  NOW,
  several,
} from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

test('an empty journal says that nothing is logged yet', async () => {
  await openApp();

  expect(screen.getByText('No worries logged yet')).toBeOnTheScreen();
});

test('the empty state leads to a first worry', async () => {
  const { pathname } = await openApp();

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

test('only the first due worry goes above the scores', async () => {
  await openApp({
    worries: [
      aDueWorry({ text: 'A later fear', deadline: NOW - HOUR }),
      aDueWorry({ text: 'A sooner fear', deadline: NOW - 2 * HOUR }),
    ],
  });

  const shown = screen.getAllByText(/^A \w+ fear$|No results/).map((text) => text.props.children);
  expect(shown).toEqual(['A sooner fear', 'No results yet', 'A later fear']);
});

test('with only a due worry, Home does not say that there is nothing to check', async () => {
  await openApp({ worries: [aDueWorry()] });

  expect(screen.queryByText('Nothing to check')).toBeNull();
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
