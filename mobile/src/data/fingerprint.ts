import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const FINGERPRINT_DIGITS = 16;

export function sha256Hex(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/** A short name for something that must not itself appear in a file name. */
export function fingerprintOf(text: string): string {
  return sha256Hex(text).slice(0, FINGERPRINT_DIGITS);
}
