import type { AnxietyType } from '../account/preferences';
import { type RecordKind, SEALED_KINDS } from '../sync/rows';
import {
  contentsSchema,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  headerSchema,
  LIST_NAMES,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_DEPTH,
  MAX_IMPORT_RECORDS,
} from './format';
import { nestsDeeperThan } from './nesting';

// Worries come last, so that they never seem to reach a milestone that the file already holds.
const IMPORT_ORDER: RecordKind[] = [...SEALED_KINDS, 'worry'];

export type FileProblem =
  'tooLarge' | 'tooDeep' | 'tooManyRecords' | 'notAnExport' | 'newerVersion' | 'damaged';

/** One item of one of the file's lists, not yet checked. */
export interface ExportItem {
  kind: RecordKind;
  /** Its place in its list, from 1. */
  position: number;
  content: unknown;
}

export type ExportReading =
  | { status: 'read'; items: ExportItem[]; anxietyTypes: AnxietyType[] }
  | { status: 'refused'; problem: FileProblem };

export function readExport(text: string): ExportReading {
  if (text.length > MAX_IMPORT_BYTES) return refuse('tooLarge');
  if (!text.includes(EXPORT_FORMAT)) return refuse('notAnExport');
  if (nestsDeeperThan(MAX_IMPORT_DEPTH, text)) return refuse('tooDeep');

  try {
    // Trimming also takes off the byte order mark that some editors add.
    return readParsed(JSON.parse(text.trimStart()));
  } catch (error) {
    if (error instanceof SyntaxError) return refuse('damaged');
    throw error;
  }
}

function readParsed(file: unknown): ExportReading {
  const header = headerSchema.safeParse(file).data;
  if (!header) return refuse('damaged');
  if (header.version > EXPORT_VERSION) return refuse('newerVersion');

  const contents = contentsSchema.safeParse(file).data;
  if (!contents) return refuse('damaged');

  const lists = IMPORT_ORDER.map((kind) => ({ kind, list: contents[LIST_NAMES[kind]] }));
  const count = lists.reduce((sum, { list }) => sum + list.length, 0);
  if (count > MAX_IMPORT_RECORDS) return refuse('tooManyRecords');

  const items = lists.flatMap(({ kind, list }) =>
    list.map((content, index) => ({ kind, position: index + 1, content })),
  );
  return { status: 'read', items, anxietyTypes: contents.preferences?.anxietyTypes ?? [] };
}

function refuse(problem: FileProblem): ExportReading {
  return { status: 'refused', problem };
}
