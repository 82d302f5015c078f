import { aResolvedWorry, aWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { goBack, happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

test('anxiety types can be changed', async () => {
  await openApp({ at: '/settings', preferences: { anxietyTypes: ['work'] } });

  await tap('Anxiety types');
  await tap('Rumination', 'checkbox');
  await goBack();

  expect(screen.getByText('Work stress, Rumination')).toBeOnTheScreen();
});

test('"Hide scores" takes the scores off Home', async () => {
  await openApp({ worries: [aResolvedWorry()] });
  await tap('Settings');

  await tap('Hide scores', 'switch');
  await goBack();

  expect(screen.queryByText(/false alarm/)).toBeNull();
});

test.each([
  ['Terms of Use', 'termsUrl'],
  ['Privacy Policy', 'privacyUrl'],
])("%s opens the publisher's page", async (row, setting) => {
  const { config, links } = await openApp({ at: '/settings' });

  await tap(row);

  expect(links.opened).toEqual([config[setting]]);
});

test('Settings counts the changes that wait', async () => {
  const { account } = await openApp({ at: '/settings', online: false });

  await happen(() => account.journal.logWorry(aWorry()));

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

test('Settings says so once the waiting changes are synced', async () => {
  const { account, network } = await openApp({ at: '/settings', online: false });
  await happen(() => account.journal.logWorry(aWorry()));

  await happen(() => network.setOnline(true));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a record that the server refused is shown by its words', async () => {
  await openApp({ at: '/settings', worries: [aWorry({ text: 'An odd one', probability: 33 })] });

  await tap('1 record is only on this phone');

  expect(screen.getByText('An odd one')).toBeOnTheScreen();
});
