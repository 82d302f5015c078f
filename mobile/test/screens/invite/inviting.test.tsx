import { screen } from '@testing-library/react-native';

import { happen, tap } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';
import { openInviteScreen } from './steps';

test('the shared message holds the link', async () => {
  const { inviter, link } = await openInviteScreen();

  await tap('Share invitation');

  expect(inviter.shareSheet.messages).toEqual([expect.stringContaining(link)]);
});

test('opening the share sheet counts as one invited', async () => {
  await openInviteScreen();

  await tap('Share invitation');

  expect(await screen.findByLabelText('Invited: 1')).toBeOnTheScreen();
});

test('a share made offline is counted on reconnecting', async () => {
  const { inviter } = await openInviteScreen();
  await happen(() => inviter.network.setOnline(false));
  await inviter.restart({ at: '/invite' });
  await tap('Share invitation');

  await happen(() => inviter.network.setOnline(true));

  expect(await screen.findByLabelText('Invited: 1')).toBeOnTheScreen();
});

test('a code that could not be fetched appears on reconnecting', async () => {
  const { network } = await openApp({ at: '/invite', online: false });
  await screen.findByText('This needs a connection');

  await happen(() => network.setOnline(true));

  expect(await screen.findByText('Your code')).toBeOnTheScreen();
});
