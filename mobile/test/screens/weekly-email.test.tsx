import { screen } from '@testing-library/react-native';

import { happen, tap, type } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';
import { serverRows } from '../../../test/support/app/server-rows';

const at = '/settings/weekly-email';

async function codesSentTo(address) {
  const response = await globalThis.nodeFetch(
    `${process.env.TEST_SERVER_URL}/dev/mail?to=${address}`,
  );

  return (await response.json()).map(({ text }) => /\d{6}/.exec(text)[0]);
}

async function askForCode() {
  const address = `${crypto.randomUUID()}@example.com`;
  await type('Email address', ` ${address} `);
  await tap('Send me a code');
  await screen.findByText('Check your inbox');

  return address;
}

async function confirm(address) {
  await type('6-digit code', (await codesSentTo(address)).at(-1));
  await tap('Turn on');
  await screen.findByText('Your weekly email is on');
}

test('the code from the inbox turns the email on', async () => {
  const { account } = await openApp({ at: '/settings' });
  await tap('Weekly email');
  const address = await askForCode();

  await confirm(address);

  expect(await serverRows('weekly_emails', account)).toMatchObject([{ address }]);
});

test('a mistyped address is pointed out', async () => {
  await openApp({ at });

  await type('Email address', 'sam@example');
  await tap('Send me a code');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('after asking for a new code, the first is refused', async () => {
  await openApp({ at });
  const address = await askForCode();
  await tap('Send a new code');
  await screen.findByText('A new code is on its way.');

  await type('6-digit code', (await codesSentTo(address))[0]);
  await tap('Turn on');

  expect(await screen.findByText("That isn't the code in our latest email.")).toBeOnTheScreen();
});

test('the address can be changed', async () => {
  await openApp({ at });
  await confirm(await askForCode());

  await tap('Change address');
  const address = await askForCode();
  await confirm(address);

  expect(screen.getByText(address)).toBeOnTheScreen();
});

test('the email can be turned off', async () => {
  const { account } = await openApp({ at });
  await confirm(await askForCode());

  await tap('Turn off');

  await screen.findByLabelText('Email address');
  expect(await serverRows('weekly_emails', account)).toEqual([]);
});

test('losing the connection keeps what was typed', async () => {
  const { network } = await openApp({ at });
  await type('Email address', 'sam@example.com');
  await happen(() => network.setOnline(false));

  await tap('Send me a code');

  await screen.findByText(/^We can't reach our server/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
});

test('opened offline, the page comes once there is a connection', async () => {
  const { network } = await openApp({ at, online: false });
  await screen.findByText('This needs a connection');

  await happen(() => network.setOnline(true));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
