import {
  countWorries,
  reportPeriod,
  type ReportRange,
  therapistReport,
  worriesToReport,
} from '@predictions/core';
import { type ReactNode, useMemo, useState } from 'react';

import { useServices } from '../../shell/services';
import { useDateFormat } from '../../shell/use-date-format';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ChoiceRow, List, SwitchRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useJournalInView } from '../insights/use-journal-in-view';
import { useSharing } from '../share/use-sharing';
import { RangeField } from './range-field';
import { type ReportFormat, shareReport } from './share-report';

const FORMATS: { value: ReportFormat; title: string; detail: string }[] = [
  { value: 'pdf', title: 'PDF', detail: 'Your figures, charts and worries, to read or print' },
  { value: 'csv', title: 'CSV', detail: 'One row for each worry, for a spreadsheet' },
];

export function TherapistReportScreen(): ReactNode {
  const services = useServices();
  const { worries, now, zone } = useJournalInView();
  const formatDate = useDateFormat('date');
  const [range, setRange] = useState<ReportRange>('month');
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [includesWords, setIncludesWords] = useState(false);

  const period = useMemo(
    () => reportPeriod(range, worries, now, zone),
    [range, worries, now, zone],
  );
  const count = useMemo(() => worriesToReport(worries, period).length, [worries, period]);
  const dates = `from ${formatDate(period.start)} to ${formatDate(period.end - 1)}`;

  const sharing = useSharing(() =>
    shareReport(therapistReport(worries, { period, zone, includesWords }), format, services),
  );

  return (
    <Screen
      title="For a therapist"
      footer={
        <Button
          icon="share-outline"
          label="Share the report"
          disabled={count === 0}
          busy={sharing.isBusy}
          onPress={sharing.start}
        />
      }
    >
      <Text color="muted">
        Something to look at together. It is made on this phone, and goes only where you send it.
      </Text>
      <Column gap="sm">
        <RangeField range={range} period={period} onChange={setRange} />
        <Text variant="caption" color="muted">
          {count === 0
            ? `No worries ${dates}. Try other dates.`
            : `${countWorries(count)} ${dates}`}
        </Text>
      </Column>
      <List>
        <SwitchRow
          title="Include my words"
          detail={
            includesWords
              ? 'Anyone with the file can read your worries, scenarios and notes.'
              : 'Without them, the report has only dates, categories, percentages, outcomes and how each compared with your fear.'
          }
          value={includesWords}
          onChange={setIncludesWords}
        />
      </List>
      <List>
        {FORMATS.map(({ value, ...text }) => (
          <ChoiceRow
            key={value}
            role="radio"
            chosen={value === format}
            onPress={() => setFormat(value)}
            {...text}
          />
        ))}
      </List>
    </Screen>
  );
}
