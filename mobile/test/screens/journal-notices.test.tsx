import { aWorry } from '@predictions/core/test/support/worries';
import { createStandInStorage } from '@predictions/dev-mobile/stand-ins/storage';
import { screen, waitFor } from '@testing-library/react-native';

import { happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

const NOT_SYNCED = "This phone hasn't synced yet";
const UNREADABLE = "This phone can't read 1 record";

async function openWithDamagedRecord() {
  const disk = new Map();
  const worry = aWorry();
  const app = await openApp({
    worries: [worry],
    online: false,
    services: { storage: createStandInStorage(disk) },
  });

  const copies = [...disk.keys()].filter((path) => path.endsWith(`worry/${worry.id}`));
  copies.forEach((path) => disk.set(path, '{ damaged'));

  return app.restart();
}

test('a session that has ended is mended by signing in from Home', async () => {
  const { account } = await openApp();
  await happen(() => account.api.request({ method: 'POST', path: '/auth/sign-out' }));
  await happen(() => account.sync.run());

  await tap('Sign in with Google');

  await waitFor(() => expect(screen.queryByText('Please sign in again')).not.toBeOnTheScreen());
});

test('Home says why the journal is empty after a sign-in that could not reach the server', async () => {
  const { phone, network } = await openApp({ worries: [aWorry()] });
  await happen(phone.signOut);
  await happen(() => network.setOnline(false));

  await happen(() => phone.signIn('google'));

  expect(await screen.findByText(NOT_SYNCED)).toBeOnTheScreen();
});

test('Home says nothing of being offline once the journal is here', async () => {
  await openApp({ online: false });

  expect(screen.queryByText(NOT_SYNCED)).toBeNull();
});

test('Home shows how far a first sync has got', async () => {
  const { account } = await openApp({ online: false });

  await happen(() => account.sync.state.setState({ remaining: 4000 }));
  await happen(() => account.sync.state.setState({ remaining: 1000 }));

  const bar = screen.getByRole('progressbar', { name: 'Fetching your journal' });
  expect(bar).toHaveAccessibilityValue({ now: 75 });
});

test('Home says when a stored record cannot be read', async () => {
  await openWithDamagedRecord();

  expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
});

test('the notice of an unreadable record can be put away for good', async () => {
  const app = await openWithDamagedRecord();
  await tap('Got it');

  await app.restart();

  expect(screen.queryByText(UNREADABLE)).toBeNull();
});
