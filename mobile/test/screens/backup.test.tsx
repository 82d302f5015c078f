import { anExport } from '@predictions/core/test/support/exports';
import { aResolvedWorry, aWorry } from '@predictions/core/test/support/worries';
import { screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

async function exportFile(worries) {
  const { files } = await openApp({ worries, at: '/settings' });
  await tap('Export to JSON');
  await tap('Export');
  await waitFor(() => expect(files.shared).toHaveLength(1));
  screen.unmount();

  return files.shared[0];
}

async function importText(text, options) {
  const app = await openApp({ at: '/settings/import', ...options });
  app.files.choose(text);
  await tap('Choose a file');

  return app;
}

test('an export goes to the share sheet under a discreet, dated name', async () => {
  expect(await exportFile([aWorry()])).toMatchObject({
    name: 'predictions-2027-03-10.json',
    mimeType: 'application/json',
  });
});

test('an export brings the journal into a new account', async () => {
  const worries = [aWorry(), aResolvedWorry()];
  const { text } = await exportFile(worries);

  const { account } = await importText(text);
  await screen.findByText('2 records imported');

  expect(account.journal.worries()).toEqual(worries);
});

test.each(['The bus will be late', 'Deleted earlier'])(
  'a deleted worry is listed as skipped, with "%s"',
  async (words) => {
    const worry = aWorry({ text: 'The bus will be late' });

    await importText(anExport({ worries: [worry] }), {
      worries: [worry],
      prepare: ({ journal }) => journal.deleteWorry(worry.id),
    });

    expect(await screen.findByText(words)).toBeOnTheScreen();
  },
);

test('a damaged record is named by its place in the file', async () => {
  await importText(anExport({ worries: [aWorry(), aWorry({ probability: 140 })] }));

  expect(await screen.findByText('Worry 2 in the file')).toBeOnTheScreen();
});

test('a file from another app is turned away with the reason', async () => {
  await importText('date,mood');

  expect(await screen.findByText(/That isn't an export from this app/)).toBeOnTheScreen();
});

test('a file past the size limit is turned away with the limit', async () => {
  const { files } = await openApp({ at: '/settings/import' });
  files.pickText = () => Promise.resolve({ status: 'tooLarge' });

  await tap('Choose a file');

  expect(await screen.findByText(/over the limit of 200 MB/)).toBeOnTheScreen();
});

test('a full disk stops an import with a calm message', async () => {
  const { files, storage } = await openApp({ at: '/settings/import', online: false });
  files.choose(anExport({ worries: [aWorry()] }));
  storage.setFull(true);

  await tap('Choose a file');

  expect(await screen.findByText("The import didn't finish")).toBeOnTheScreen();
});
