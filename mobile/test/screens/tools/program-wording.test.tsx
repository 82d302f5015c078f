import { DAY } from '@predictions/core';
import { aStart } from '@predictions/core/test/support/exercises';
import { aWorry, NOW, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';

const OFFER = "Read the companion's wording";
/** How the dev server's scripted model begins a lesson. */
const REWORDED = /^Take this slowly/;

async function openDayFourUntilWorded() {
  const app = await openApp({
    at: '/program/4',
    worries: several(3, () => aWorry({ text: 'My boss' })),
    records: { programDay: [aStart(NOW - 3 * DAY)] },
  });
  await screen.findByRole('button', { name: OFFER });

  return app;
}

test('wording that arrives does not change the text under the reader', async () => {
  await openDayFourUntilWorded();

  expect(screen.queryByText(REWORDED)).toBeNull();
});

test('the keyword is filled into the wording on the phone', async () => {
  await openDayFourUntilWorded();

  await tap(OFFER);

  expect(screen.getByText(REWORDED)).toBeOnTheScreen();
  expect(screen.getByText(/The word “boss”/)).toBeOnTheScreen();
});

test('the keyword is never sent', async () => {
  const app = await openDayFourUntilWorded();

  expect(app.requests.find(({ path }) => path === '/chat').body).not.toContain('boss');
});

test('the wording is kept, so the model is asked only once', async () => {
  const app = await openDayFourUntilWorded();

  await app.restart({ at: '/program/4' });

  expect(screen.getByText(REWORDED)).toBeOnTheScreen();
  expect(app.requests.filter(({ path }) => path === '/chat')).toHaveLength(1);
});
