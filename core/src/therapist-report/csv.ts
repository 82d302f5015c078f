import Papa from 'papaparse';

import { CATEGORY_LABELS, COMPARISON_LABELS, OUTCOME_LABELS } from '../worry/labels';
import type { Worry } from '../worry/worry';
import { createDateWriter, type DateWriter } from './date-writer';
import type { TherapistReport } from './report';
import { reportedText, WRITTEN_DETAILS } from './written';

// Without this mark, Excel reads the file in a legacy encoding and garbles accents and emoji.
const UTF8_MARK = '\uFEFF';
// Papa Parse's own pattern for a formula misses one that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

interface Column {
  label: string;
  read: (worry: Worry) => string | number | null | undefined;
}

const WORD_COLUMNS: Column[] = [{ label: 'Worry', read: reportedText }, ...WRITTEN_DETAILS];

export function reportAsCsv({ worries, zone, includesWords }: TherapistReport): string {
  const facts = factColumns(createDateWriter(zone));
  const columns = includesWords ? [...facts, ...WORD_COLUMNS] : facts;

  const header = columns.map(({ label }) => label);
  const rows = worries.map((worry) => columns.map(({ read }) => read(worry)));

  // Every cell is quoted, since a spreadsheet may also split a bare one at a semicolon or a tab.
  return UTF8_MARK + Papa.unparse([header, ...rows], { quotes: true, escapeFormulae: FORMULA });
}

function factColumns(dates: DateWriter): Column[] {
  return [
    { label: 'Logged', read: ({ createdAt }) => dates.minute(createdAt) },
    { label: 'Category', read: ({ category }) => CATEGORY_LABELS[category] },
    { label: 'Predicted %', read: ({ probability }) => probability },
    { label: 'Deadline', read: ({ deadline }) => dates.minute(deadline) },
    { label: 'Outcome', read: ({ outcome }) => outcome && OUTCOME_LABELS[outcome] },
    {
      label: 'Resolved',
      read: ({ resolvedAt }) => (resolvedAt === null ? null : dates.minute(resolvedAt)),
    },
    {
      label: 'Compared with the fear',
      read: ({ reflection }) => reflection?.comparison && COMPARISON_LABELS[reflection.comparison],
    },
  ];
}
