import { anExport } from '@predictions/core/test/support/exports';
import { aResolvedWorry, aWorry } from '@predictions/core/test/support/worries';
import { screen, waitFor } from '@testing-library/react-native';

import { tap, type } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

const WORDS = 'The landlord will sell the flat';
const WORRY = aWorry({ text: WORDS });
const OFFER = 'For when you change phones';
const MISSING_KEY = 'Your earlier words need your recovery code';

/** A second phone, with nothing in its keychain. `code` is the first phone's. */
async function openNewPhone(at) {
  const { account, user } = await openApp({ worries: [WORRY] });
  screen.unmount();
  const { files } = await openApp({ user, at });

  return { files, code: account.keys.recoveryCode() };
}

async function enterCode(code) {
  await type('Your recovery code', code);
  await tap('Open my words');
}

test('the code is not offered before a worry is resolved', async () => {
  await openApp({ worries: [aWorry()] });

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('after the first resolved worry, the offer leads to a code that can be copied', async () => {
  const { account, clipboard } = await openApp({ worries: [aResolvedWorry()] });

  await tap('See my code');
  await tap('Copy code');

  expect(clipboard.copied).toEqual([account.keys.recoveryCode()]);
});

test.each(['Not now', 'See my code'])('after "%s" the offer never returns', async (answer) => {
  const app = await openApp({ worries: [aResolvedWorry()] });
  await tap(answer);

  await app.restart();

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('the code opens the words on a new phone, however it is typed', async () => {
  const { code } = await openNewPhone();

  await tap('Enter recovery code');
  await enterCode(code.toLowerCase().replaceAll('-', ' '));

  expect(await screen.findByText(WORDS)).toBeOnTheScreen();
});

test('a wrong code is pointed out beside the field', async () => {
  await openNewPhone('/settings/enter-code');

  await enterCode('000G-40R4-0M30-E209-185G-R38E1W');

  expect(await screen.findByText(/That isn't a code for this account/)).toBeOnTheScreen();
});

test('continuing without the old words puts the card away', async () => {
  await openNewPhone();

  await tap('Continue without them');

  await waitFor(() => expect(screen.queryByText(MISSING_KEY)).not.toBeOnTheScreen());
});

test('an old code can still be entered after continuing without it', async () => {
  const { code: oldCode } = await openNewPhone('/settings/recovery-code');
  await tap('Continue without them');

  await tap('Enter an earlier code');
  await enterCode(oldCode);

  expect(await screen.findByText(oldCode.replaceAll('-', ' '))).toBeOnTheScreen();
});

test('a phone without the key warns that its export will lack words', async () => {
  await openNewPhone('/settings/export');

  expect(screen.getByText(/can't open the words of 1 record/)).toBeOnTheScreen();
});

test('an import on a phone without the key says that the file is still needed', async () => {
  const { files } = await openNewPhone('/settings/import');
  files.choose(anExport({ worries: [WORRY] }));

  await tap('Choose a file');

  expect(await screen.findByText('Keep your export')).toBeOnTheScreen();
});
