import { expect, test } from 'vitest';

import { keyIdOfCiphertext, type Place, seal, unseal } from '../../src/data/keys/ciphertext';
import { keyFromCode } from './support/sealing-key';

const key = await keyFromCode('000G-40R4-0M30-E209-185G-R38E1W');
const place: Place = { kind: 'worry', id: 'w-01', field: 'text' };

test.each(['Plain words', 'Ça ira 😟 大丈夫', 'Half an emoji \ud83d', '"Quoted"\n\u0000'])(
  '%j comes back as it was sealed',
  async (text) => {
    expect(await unseal(key, place, await seal(key, place, { text }))).toEqual({ text });
  },
);

test('the same words never seal the same way twice', async () => {
  expect(await seal(key, place, 'words')).not.toBe(await seal(key, place, 'words'));
});

test("a ciphertext's length does not give away a rating", async () => {
  const low = await seal(key, place, { distress: 1 });

  expect(await seal(key, place, { distress: 10 })).toHaveLength(low.length);
});

test('a ciphertext names its key', async () => {
  expect(keyIdOfCiphertext(await seal(key, place, 'words'))).toBe(key.id);
});

test('a ciphertext in an unknown format names no key', () => {
  expect(keyIdOfCiphertext(`v2.${key.id}.AAAA`)).toBeNull();
});

test.each<Partial<Place>>([{ id: 'w-02' }, { field: 'note' }, { kind: 'chatMessage' }])(
  'a ciphertext moved to %o does not open',
  async (elsewhere) => {
    const ciphertext = await seal(key, place, 'words');

    await expect(unseal(key, { ...place, ...elsewhere }, ciphertext)).rejects.toThrow();
  },
);

test('an altered ciphertext does not open', async () => {
  const ciphertext = await seal(key, place, 'words');
  const altered = `${ciphertext.slice(0, 40)}AAAAAAAA${ciphertext.slice(48)}`;

  await expect(unseal(key, place, altered)).rejects.toThrow();
});

test('another key does not open a ciphertext', async () => {
  const { cipher } = await keyFromCode('ZZZZ-40R4-0M30-E209-185G-R38E1W');
  const ciphertext = await seal(key, place, 'words');

  await expect(unseal({ id: key.id, cipher }, place, ciphertext)).rejects.toThrow();
});
