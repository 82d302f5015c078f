import type { RecordKind } from '@predictions/core';
import base64 from 'base64-js';

import type { Cipher } from '../../device/cryptography';
import { parseJson } from '../parse-json';

const HEADER = /^v1\.([0-9a-f]{16})\./;

// Padding keeps a ciphertext's length from giving away a rating or a flag.
const PADDING_BLOCK_BYTES = 64;
const SPACE = 0x20;

export interface SealingKey {
  id: string;
  cipher: Cipher;
}

/** Where a ciphertext belongs. Moved anywhere else, it does not open. */
export interface Place {
  kind: RecordKind;
  id: string;
  field: 'text' | 'note' | 'body';
}

/** Gives "v1.<key id>.<nonce, ciphertext and tag in base64>". */
export async function seal(key: SealingKey, place: Place, value: unknown): Promise<string> {
  const json = new TextEncoder().encode(JSON.stringify(value));
  const padded = new Uint8Array(Math.ceil(json.length / PADDING_BLOCK_BYTES) * PADDING_BLOCK_BYTES);
  padded.fill(SPACE).set(json);

  const sealed = await key.cipher.encrypt(padded, contextOf(key, place));
  return headerOf(key) + base64.fromByteArray(sealed);
}

/** Rejects when the ciphertext was altered, moved or sealed with another key. */
export async function unseal(key: SealingKey, place: Place, ciphertext: string): Promise<unknown> {
  const sealed = base64.toByteArray(ciphertext.slice(headerOf(key).length));
  const padded = await key.cipher.decrypt(sealed, contextOf(key, place));

  return parseJson(new TextDecoder().decode(padded));
}

/** Null for a format that this release does not know. */
export function keyIdOfCiphertext(ciphertext: string): string | null {
  return HEADER.exec(ciphertext)?.[1] ?? null;
}

function headerOf(key: SealingKey): string {
  return `v1.${key.id}.`;
}

function contextOf(key: SealingKey, { kind, id, field }: Place): Uint8Array {
  return new TextEncoder().encode(`${headerOf(key)}${kind}/${id}/${field}`);
}
