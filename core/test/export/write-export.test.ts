import { expect, test } from 'vitest';

import { DAY } from '../../src';
import { anExport } from '../support/exports';
import { aWorry, NOW } from '../support/worries';

test('an export states its format version', () => {
  expect(JSON.parse(anExport())).toMatchObject({ format: 'predictions-journal', version: 1 });
});

test('times are written as dates that a person can read', () => {
  const { worries } = JSON.parse(anExport({ worries: [aWorry({ createdAt: NOW })] }));

  expect(worries).toMatchObject([
    { createdAt: '2027-03-10T12:00:00.000Z', deadline: '2027-03-11T18:00:00.000Z' },
  ]);
});

test('records are written oldest first', () => {
  const newer = aWorry({ createdAt: NOW });
  const older = aWorry({ createdAt: NOW - DAY });

  const { worries } = JSON.parse(anExport({ worries: [newer, older] }));

  expect(worries).toMatchObject([{ id: older.id }, { id: newer.id }]);
});

test('an export says how many records the phone could not open', () => {
  expect(JSON.parse(anExport({ unopened: 3 })).recordsThisPhoneCouldNotOpen).toBe(3);
});
