import { createStandInMonitoring } from '@predictions/dev-mobile/stand-ins/monitoring';
import { createMMKV } from 'react-native-mmkv';

import { createStorage } from '../../src/device/storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function aFileWithAWorry() {
  const values = new Map([['worry', 'I will fail']]);
  const native = {
    getAllKeys: () => [...values.keys()],
    set: jest.fn((key, value) => values.set(key, value)),
    clearAll: () => values.clear(),
  };
  createMMKV.mockReturnValue(native);

  return { native, file: createStorage(createStandInMonitoring()).open('journal', 'key') };
}

test('an erased file is empty', () => {
  const { file } = aFileWithAWorry();

  file.erase();

  expect(file.keys()).toEqual([]);
});

test('erasing writes over the page that MMKV keeps', () => {
  const { file, native } = aFileWithAWorry();

  file.erase();

  expect(native.set.mock.lastCall[1]).toHaveLength(16_384);
});

test('a file can be erased on a full disk', () => {
  const { file, native } = aFileWithAWorry();
  native.set.mockImplementation(() => {
    throw new Error('No space left.');
  });

  file.erase();

  expect(file.keys()).toEqual([]);
});
