import type { Entry } from './entry';

type AnyRecord = NonNullable<Entry['record']>;

/** The entries of one kind, in memory. */
export interface Shelf {
  get(id: string): Entry | undefined;
  entries: readonly Entry[];
  /** The records that can be read. It is the same list until one of them changes. */
  records(): AnyRecord[];
  put(entry: Entry): void;
}

/** Takes over `entries`, whose ids must differ. */
export function createShelf(entries: Entry[]): Shelf {
  // Kept beside the entries, so that listing the records after a save visits no entry.
  const records = entries.map((entry) => entry.record);
  let readable: AnyRecord[] | null = null;
  let index: Map<string, number> | null = null;

  // Launch needs only the lists, so this waits for the first look-up.
  function positions(): Map<string, number> {
    index ??= new Map(entries.map((entry, position) => [entry.id, position]));
    return index;
  }

  return {
    get(id) {
      const position = positions().get(id);
      return position === undefined ? undefined : entries[position];
    },
    entries,
    records() {
      readable ??= records.filter((record) => record !== null);
      return readable;
    },
    put(entry) {
      const position = positions().get(entry.id) ?? entries.length;
      if (entry.record !== (records[position] ?? null)) readable = null;

      positions().set(entry.id, position);
      entries[position] = entry;
      records[position] = entry.record;
    },
  };
}
