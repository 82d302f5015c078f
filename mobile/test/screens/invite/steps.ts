import { screen } from '@testing-library/react-native';

import { openApp } from '../../../../test/support/app/open-app';

/** Reads the link and its code off the screen. */
export async function openInviteScreen() {
  const inviter = await openApp({ at: '/invite' });
  const link = (await screen.findByText(/\/invite\/\w{8}$/)).props.children;

  return { inviter, link, path: new URL(link).pathname, code: link.slice(-8) };
}
