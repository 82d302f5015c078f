import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { reportAsCsv } from '../../src';
import { aWorry } from '../support/worries';
import { aReport, aWorryFilledWith } from './support';

function rowFor(worry, options) {
  return Papa.parse(reportAsCsv(aReport([worry], options)), { header: true }).data[0];
}

test('without the words, a row holds only the facts', () => {
  expect(rowFor(aWorryFilledWith('private'), { includesWords: false })).toEqual({
    Logged: '2027-03-09 12:00',
    Category: 'Work',
    'Predicted %': '80',
    Deadline: '2027-03-10 10:00',
    Outcome: 'Happened',
    Resolved: '2027-03-10 11:00',
    'Compared with the fear': 'Better than I feared',
  });
});

test('an open worry has an empty outcome', () => {
  expect(rowFor(aWorry())).toMatchObject({ Outcome: '', Resolved: '' });
});

test('everything written reads back as it was typed', () => {
  const text = 'She said "no", twice;\n<b>really</b> 😰';

  const cells = Object.values(rowFor(aWorryFilledWith(text)));

  expect(cells.filter((cell) => cell === text)).toHaveLength(6);
});

test.each(['=1+1', '+44 will call', '-5 degrees', '@boss', '=SUM(A1)\nsecond line'])(
  'a spreadsheet is told that %j is text',
  (text) => {
    expect(rowFor(aWorry({ text })).Worry).toBe(`'${text}`);
  },
);

test('a formula after a semicolon stays inside its quoted cell', () => {
  expect(reportAsCsv(aReport([aWorry({ text: 'rent;=1+1' })]))).toContain('"rent;=1+1"');
});

test('words that this phone cannot open are marked as such', () => {
  expect(rowFor(aWorry({ words: null })).Worry).toMatch('could not be opened');
});

test('the file is marked as UTF-8 for Excel', () => {
  expect(reportAsCsv(aReport([aWorry()]))).toMatch(/^\uFEFF/);
});
