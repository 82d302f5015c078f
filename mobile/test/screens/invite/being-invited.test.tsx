import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { happen, tap, type } from '../../../../test/support/app/gestures';
import { signUp } from '../../../../test/support/app/journeys';
import { launch, openApp, openFreshInstall } from '../../../../test/support/app/open-app';
import { openInviteScreen } from './steps';

const FIELD = 'Invite code (optional)';

async function anInvitation() {
  const invitation = await openInviteScreen();
  screen.unmount();

  return invitation;
}

async function signInWithCode(code, options) {
  await openFreshInstall({ at: '/sign-in', ...options });
  await type(FIELD, code);
  await tap('Sign in with Google');
}

test('a friend who follows the link through onboarding is credited to the inviter', async () => {
  const { inviter, path } = await anInvitation();

  const friend = await openFreshInstall({ at: path });
  await signUp();
  await happen(() => friend.account.sync.run());

  screen.unmount();
  await launch(inviter, { at: '/invite' });
  expect(await screen.findByLabelText('Credited: 1')).toBeOnTheScreen();
});

test("a link's code outlasts a restart", async () => {
  const app = await openFreshInstall({ at: '/invite/acde3479' });

  await app.restart({ at: '/sign-in' });

  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('ACDE3479');
});

test('a link opened during onboarding leaves the person on their step', async () => {
  const app = await openFreshInstall();
  await tap('Continue');

  await happen(() => router.navigate('/invite/ACDE3479'));

  await waitFor(() => expect(app.pathname()).toBe('/onboarding/worry'));
});

test("Google Play's install referrer fills in the code", async () => {
  const installReferrer = { read: async () => 'invite=ACDE3479' };

  await openFreshInstall({ at: '/sign-in', services: { installReferrer } });

  expect(await screen.findByDisplayValue('ACDE3479')).toBeOnTheScreen();
});

test('a code typed in lower case with spaces works', async () => {
  const { code } = await anInvitation();

  await signInWithCode([...code.toLowerCase()].join(' '));

  expect(await screen.findByText(/Your invite code worked/)).toBeOnTheScreen();
});

test.each([
  ['an unknown code', 'AAAAAAAA'],
  ['a whole pasted message', 'Have a look at this. '.repeat(20)],
])('%s does not block sign-in', async (_name, text) => {
  await signInWithCode(text);

  expect(await screen.findByText(/You're signed in all the same/)).toBeOnTheScreen();
});

test('a mistyped code is pointed out before sign-in', async () => {
  await openFreshInstall({ at: '/sign-in' });

  await type(FIELD, 'ACDE347');

  expect(screen.getByText(/isn't one of our 8-character codes/)).toBeOnTheScreen();
});

test("signing in with one's own code says so", async () => {
  const { inviter, code } = await anInvitation();

  await signInWithCode(code, { user: inviter.user });

  expect(await screen.findByText(/That's your own invite code/)).toBeOnTheScreen();
});

test("opening one's own link says so", async () => {
  const { inviter, path } = await openInviteScreen();

  await inviter.restart({ at: path });

  expect(await screen.findByText(/That's your own invite code/)).toBeOnTheScreen();
});

test('a link opened by someone who has an account says that codes are for new ones', async () => {
  await openApp({ at: '/invite/ACDE3479' });

  expect(await screen.findByText(/Invite codes are for new accounts/)).toBeOnTheScreen();
});

test.each(['signOut', 'deleteAccount'])(
  'after %s, a used code is not offered again',
  async (leave) => {
    const installReferrer = { read: async () => 'invite=ACDE3479' };
    const app = await openFreshInstall({ services: { installReferrer } });
    await signUp();

    await happen(() => app.phone[leave]());
    await tap('I already have an account');

    expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('');
  },
);
