import { aWorry } from '@predictions/core/test/support/worries';
import { screen, waitFor } from '@testing-library/react-native';

import { happen, tap, type } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

const DELETE_ACCOUNT = '/settings/delete-account';

async function deleteAccount() {
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete my account');
}

test('signing out returns to onboarding', async () => {
  await openApp({ at: '/settings' });

  await tap('Sign out');

  expect(await screen.findByText('Put your fears to the test')).toBeOnTheScreen();
});

test('signing out offline says how many changes have not synced', async () => {
  const { account, dialogs } = await openApp({ at: '/settings', online: false });
  await happen(() => account.journal.logWorry(aWorry()));
  dialogs.answerWith(false);

  await tap('Sign out');

  await waitFor(() => expect(dialogs.asked[0].message).toMatch(/^1 change hasn't synced/));
});

test.each(['', 'delete', 'DELET'])('typing "%s" does not allow deleting', async (typed) => {
  await openApp({ at: DELETE_ACCOUNT });

  await type('Type DELETE to confirm', typed);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test("the delete screen leads to the store's page for cancelling", async () => {
  const { links } = await openApp({ at: DELETE_ACCOUNT });

  await tap('Cancel your subscription separately');

  expect(links.opened).toEqual([expect.stringContaining('subscriptions')]);
});

test('deleting offline says that nothing was deleted', async () => {
  await openApp({ at: DELETE_ACCOUNT, online: false });

  await deleteAccount();

  expect(screen.getByText(/You're offline, so nothing was deleted/)).toBeOnTheScreen();
});

test('a deletion that the server fails keeps the journal on the phone', async () => {
  const app = await openApp({
    at: DELETE_ACCOUNT,
    worries: [aWorry()],
    intercept: ({ method }) => (method === 'DELETE' ? new Response('', { status: 500 }) : null),
  });

  await deleteAccount();
  await screen.findByText(/The deletion didn't finish/);

  expect(app.account.journal.worries()).toHaveLength(1);
});
