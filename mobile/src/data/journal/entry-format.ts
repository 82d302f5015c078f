import { type RecordKind, recordKindSchema, type Worry } from '@predictions/core';

import { parseJson } from '../parse-json';
import type { Entry } from './entry';

const FORMAT = 1;
const KINDS = new Set<unknown>(recordKindSchema.options);

export const ENTRY_KEY_PREFIX = 'record/';

type Unchecked<T> = { [Field in keyof T]?: unknown };

export function entryKey(kind: RecordKind, id: string): string {
  return `${ENTRY_KEY_PREFIX}${kind}/${id}`;
}

export function formatEntry(entry: Entry): string {
  return JSON.stringify({ format: FORMAT, ...entry });
}

/** Null when the text is damaged, or in a format that this release does not know. */
export function parseEntry(text: string): Entry | null {
  const value = parseJson(text);

  return isEntry(value) ? value : null;
}

// Every record passes through here at launch, where a schema would cost several times the parsing.
// They were all checked against one before they were written.
function isEntry(value: unknown): value is Entry {
  if (typeof value !== 'object' || value === null) return false;

  const entry: Unchecked<Entry & { format: number }> = value;
  if (entry.format !== FORMAT) return false;
  if (typeof entry.id !== 'string' || typeof entry.updatedAt !== 'number') return false;
  if (entry.kind === 'worry' && entry.deleted === false) return isWorry(entry.record);

  return KINDS.has(entry.kind) && typeof entry.record === 'object';
}

function isWorry(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;

  const worry: Unchecked<Worry> = value;
  return (
    typeof worry.probability === 'number' &&
    typeof worry.deadline === 'number' &&
    typeof worry.words === 'object'
  );
}
