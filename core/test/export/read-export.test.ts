import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkItem, MAX_IMPORT_BYTES, MAX_IMPORT_RECORDS, readExport } from '../../src';
import { anExport } from '../support/exports';
import { aResolvedWorry, aWorry, NOW, several } from '../support/worries';

const worry = aResolvedWorry({ text: 'Zoë will say "no"\nand leave 💔' });
const text = anExport({ worries: [worry] });

function valuesIn(exported) {
  return readExport(exported).items.map((item) => checkItem(item).record.value);
}

function withFields(fields) {
  return JSON.stringify({ ...JSON.parse(text), ...fields });
}

test.each([
  ['unchanged', text],
  ['with a byte order mark', `\uFEFF${text}`],
  ['with Windows line ends', text.replaceAll('\n', '\r\n')],
  ['on one line', JSON.stringify(JSON.parse(text))],
  ['indented with tabs', JSON.stringify(JSON.parse(text), null, '\t')],
  ['with escaped letters', text.replace('ë', '\\u00eb')],
  ['with a space before the hour', text.replace('T11:', ' 11:')],
  ['with a time in another zone', text.replace('T11:00:00.000Z', 'T12:00:00+01:00')],
])('an export saved %s gives back its worry', (_how, saved) => {
  expect(valuesIn(saved)).toEqual([worry]);
});

test('any words survive the round trip', () => {
  const awkward = fc.constantFrom('"', '\\', '[', ']', '{', '}', '\n', '\0', '\ud83d', '\u2028');
  const words = fc.string({ unit: awkward, maxLength: 200, size: 'max' });

  fc.assert(
    fc.property(words, (middle) => {
      const written = aWorry({ text: `So ${middle}.` });

      expect(valuesIn(anExport({ worries: [written] }))).toEqual([written]);
    }),
  );
});

test('brackets inside a worry do not count as nesting', () => {
  const bracketed = aWorry({ text: `"${'['.repeat(100)}` });

  expect(valuesIn(anExport({ worries: [bracketed] }))).toEqual([bracketed]);
});

test.each([
  ['an empty file', 'notAnExport', () => ''],
  ["another app's JSON", 'notAnExport', () => '{ "entries": [] }'],
  ['an export that was cut short', 'damaged', () => text.slice(0, -40)],
  ['a list that is no list', 'damaged', () => withFields({ worries: 'none' })],
  ['a later format', 'newerVersion', () => withFields({ version: 2, worries: {} })],
  ['a million open brackets', 'tooDeep', () => text + '['.repeat(1_000_000)],
  ['a string of endless escapes', 'damaged', () => `${text}"${'\\"'.repeat(20_000_000)}`],
  ['a file past the size limit', 'tooLarge', () => text.padEnd(MAX_IMPORT_BYTES + 1)],
  [
    'one record too many',
    'tooManyRecords',
    () => withFields({ milestones: Array(MAX_IMPORT_RECORDS).fill(0) }),
  ],
])('%s is refused as %s', (_what, problem, makeText) => {
  expect(readExport(makeText())).toEqual({ status: 'refused', problem });
});

test('ten years of chatting up to the daily limit fit under the size limit', () => {
  const id = crypto.randomUUID();
  const words = 'x'.repeat(300);
  const message = { id, role: 'assistant', text: words, createdAt: NOW, flaggedCrisis: false };

  const oneDay = anExport({
    worries: several(3, () => aResolvedWorry({ id, text: words })),
    records: { chatMessage: several(100, () => message) },
  });

  expect(oneDay.length * 3653).toBeLessThan(MAX_IMPORT_BYTES);
});
