import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFiles } from '../../src/device/files';

// The system's sheets. The file system is the in-memory one that expo-file-system ships for tests.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));

const JOURNAL = { name: 'journal.json', mimeType: 'application/json', text: 'My words' };

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

function aFileOnDisk() {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.write(JOURNAL.text);

  return file;
}

function pick(file, maxBytes) {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });

  return createFiles().pickText(maxBytes);
}

beforeEach(() => jest.useFakeTimers());

test('the share sheet is given a file with the text', async () => {
  await createFiles().shareText(JOURNAL);

  expect(lastShared().textSync()).toBe('My words');
});

test('sharing leaves no copy behind', async () => {
  await createFiles().shareText(JOURNAL);

  jest.runAllTimers();

  expect(lastShared().exists).toBe(false);
});

test('a copy left by a kill is gone at the next launch', async () => {
  await createFiles().shareText(JOURNAL);

  createFiles();

  expect(lastShared().exists).toBe(false);
});

test('sharing a temporary file takes it from where it was', async () => {
  const { uri } = aFileOnDisk();

  await createFiles().shareTemporaryFile({ name: 'report.pdf', mimeType: 'application/pdf', uri });

  expect(new File(uri).exists).toBe(false);
});

test.each([
  [8, { status: 'picked', text: 'My words' }],
  [7, { status: 'tooLarge' }],
])('picking 8 bytes under a limit of %i gives %j', async (maxBytes, result) => {
  expect(await pick(aFileOnDisk(), maxBytes)).toEqual(result);
});

test("a picked file is kept only where it is the user's own, on Android", async () => {
  const file = aFileOnDisk();

  await pick(file, 100);

  expect(file.exists).toBe(Platform.OS === 'android');
});
