import { aResolvedWorry } from '@predictions/core/test/support/worries';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { choose, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

const LAST_YEAR = Date.parse('2026-06-01T12:00Z');
const RECENT = aResolvedWorry({ text: 'My landlord will evict me' });
const OLD = aResolvedWorry({
  createdAt: LAST_YEAR,
  deadline: LAST_YEAR + 1,
  resolvedAt: LAST_YEAR + 1,
});

const openReport = (options) =>
  openApp({ worries: [RECENT, OLD], at: '/therapist-report', ...options });

async function share(app) {
  await tap('Share the report');
  await waitFor(() => expect(app.files.shared).toHaveLength(1));

  return app.files.shared[0];
}

async function pickDay(label, time) {
  if (Platform.OS === 'ios') {
    return fireEventAsync(screen.getByLabelText(label), 'change', {
      nativeEvent: { timestamp: time },
    });
  }

  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(time)));
  return tap(label);
}

test('the printed page is shared as a PDF', async () => {
  const app = await openReport({ online: false });

  expect(await share(app)).toEqual({
    name: 'predictions-report.pdf',
    mimeType: 'application/pdf',
    uri: 'file:///printed-1.pdf',
  });
});

test('the words are left out unless they are asked for', async () => {
  const app = await openReport();

  await share(app);

  expect(app.printer.printed).toEqual([expect.not.stringContaining('landlord')]);
});

test('the words can be included', async () => {
  const app = await openReport();

  await tap('Include my words', 'switch');
  await share(app);

  expect(app.printer.printed).toEqual([expect.stringContaining('My landlord will evict me')]);
});

test('the report can be a CSV', async () => {
  const app = await openReport();

  await choose('CSV');

  expect(await share(app)).toEqual({
    name: 'predictions-report.csv',
    mimeType: 'text/csv',
    text: expect.stringContaining('"2027-03-09 12:00","Work"'),
  });
});

test('picking an earlier first day takes in older worries', async () => {
  await openReport();

  await choose('Pick dates');
  await pickDay('From', LAST_YEAR);

  expect(screen.getByText(/^2 worries from/)).toBeOnTheScreen();
});

test('dates with no worries cannot be shared', async () => {
  await openReport({ worries: [OLD] });

  expect(screen.getByRole('button', { name: 'Share the report' })).toBeDisabled();
});

test('a report that cannot be made says that nothing was lost', async () => {
  await openReport({
    services: { printer: { printToPdf: () => Promise.reject(new Error('Disk full')) } },
  });

  await tap('Share the report');

  expect(await screen.findByText(/couldn't be shared, but nothing was lost/)).toBeOnTheScreen();
});
