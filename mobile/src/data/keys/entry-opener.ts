import {
  reflectionSchema,
  SEALED_RECORD_SCHEMAS,
  type SealedKind,
  type SealedRecords,
  worryWordsSchema,
} from '@predictions/core';
import type { z } from 'zod';

import { ciphertextsOf, type Entry, type SealedEntry, type WorryEntry } from '../journal/entry';
import type { EntryStore } from '../journal/entry-store';
import type { ErrorReporter } from '../services';
import { keyIdOfCiphertext, type Place, unseal } from './ciphertext';
import type { Keyring } from './keyring';

/** Turns ciphertexts into words. One that does not open stays in its entry, untouched. */
export interface EntryOpener {
  open(sealed: Entry[]): Promise<Entry[]>;
  /** Opens the stored entries whose key has turned up since they came. */
  openStored(): Promise<void>;
}

export function keyIdsIn(entries: Iterable<Entry>): Set<string> {
  const keyIds = Array.from(entries).flatMap(ciphertextsOf).map(keyIdOfCiphertext);

  return new Set(keyIds.filter((keyId) => keyId !== null));
}

export function createEntryOpener(
  entries: EntryStore,
  keyring: Keyring,
  monitoring: ErrorReporter,
): EntryOpener {
  const damaged = new Set<string>();

  async function openField<T>(
    place: Place,
    ciphertext: string | undefined,
    schema: z.ZodType<T>,
  ): Promise<T | null> {
    if (ciphertext === undefined || damaged.has(ciphertext)) return null;

    const key = keyring.get(keyIdOfCiphertext(ciphertext) ?? '');
    if (!key) return null;

    try {
      return schema.parse(await unseal(key, place, ciphertext));
    } catch {
      // The cause stays out of the report, since a schema's error can quote what it read.
      monitoring.report(new Error(`A sealed ${place.kind} does not open with its own key.`));
      damaged.add(ciphertext);
      return null;
    }
  }

  async function openWorry(entry: WorryEntry): Promise<Entry> {
    const { kind, id, record, textEnc, noteEnc } = entry;
    const words = await openField({ kind, id, field: 'text' }, textEnc, worryWordsSchema);
    const reflection = await openField({ kind, id, field: 'note' }, noteEnc, reflectionSchema);
    if (!words && !reflection) return entry;

    return {
      ...entry,
      record: {
        ...record,
        words: words ?? record.words,
        reflection: reflection ?? record.reflection,
      },
      textEnc: words ? undefined : textEnc,
      noteEnc: reflection ? undefined : noteEnc,
    };
  }

  async function openSealedRecord(entry: SealedEntry): Promise<Entry> {
    const { kind, id, bodyEnc } = entry;
    const schema: z.ZodType<SealedRecords[SealedKind]> = SEALED_RECORD_SCHEMAS[kind];
    const record = await openField({ kind, id, field: 'body' }, bodyEnc, schema);

    return record ? { ...entry, record, bodyEnc: undefined } : entry;
  }

  async function openEntry(entry: Entry): Promise<Entry> {
    if (entry.deleted) return entry;

    return entry.kind === 'worry' ? openWorry(entry) : openSealedRecord(entry);
  }

  async function open(sealed: Entry[]): Promise<Entry[]> {
    const keys = await Promise.all(Array.from(keyIdsIn(sealed), (keyId) => keyring.find(keyId)));

    return keys.some((key) => key !== null) ? Promise.all(sealed.map(openEntry)) : sealed;
  }

  return {
    open,
    async openStored() {
      const stored = Array.from(entries.withCiphertext);
      const opened = await open(stored);

      // An entry that was replaced in the meantime is left for the next time.
      entries.write(
        opened.filter((entry, index) => {
          const current = entries.get(entry.kind, entry.id);
          return current === stored[index] && current !== entry;
        }),
      );
    },
  };
}
