import { countOf, madeAt, RECORD_KIND_LABELS } from '@predictions/core';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import type { SkipReason } from '../../data/journal/merge';
import { useAccount } from '../../shell/account';
import { goBack } from '../../shell/go-back';
import { useDateFormat } from '../../shell/use-date-format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Intro } from '../../ui/intro';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import type { ImportReport, Skipped } from './import-journal';

const REASONS: Record<SkipReason, string> = {
  alreadyHere: 'Already in your journal',
  deletedEarlier: 'Deleted earlier',
  differentPrediction: 'Differs from your locked prediction, which stays as it is',
  noWords: 'Exported without its words',
};

export function ImportReportScreen({ report }: { report: ImportReport }): ReactNode {
  const formatDate = useDateFormat('date');
  const items = useMemo(() => surprisesFirst(report.skipped), [report]);
  const taken = report.added + report.updated;
  const title = taken === 0 ? 'Nothing was added' : `${countOf(taken, 'record')} imported`;

  useAnnouncement(title);

  const header = (
    <>
      <KeepExportNotice />
      <Intro icon="download-outline" title={title} message={summaryOf(report)} />
    </>
  );

  return (
    <ListScreen
      title="Import"
      header={header}
      items={items}
      renderItem={(skipped) => (
        <Card accessible gap="xs">
          <Text numberOfLines={2}>{nameOf(skipped, formatDate)}</Text>
          <Text variant="caption" color={skipped.reason === 'alreadyHere' ? 'muted' : 'ready'}>
            {skipped.reason === 'damaged' ? skipped.problem : REASONS[skipped.reason]}
          </Text>
        </Card>
      )}
      empty={<></>}
      footer={<Button label="Done" onPress={goBack} />}
    />
  );
}

/** The server's copy of those words stays sealed with the key that this phone lacks. */
function KeepExportNotice(): ReactNode {
  const filledIn = useStore(useAccount().journal.state, (state) => state.filledIn);
  if (filledIn === 0) return null;

  return (
    <Notice
      tone="attention"
      icon="key-outline"
      title="Keep your export"
      message="Your earlier words are back on this phone only. Another phone will need this file too, or your earlier recovery code."
    />
  );
}

function summaryOf({ updated, skipped }: ImportReport): string {
  const skips =
    skipped.length === 0
      ? 'Nothing was skipped.'
      : `${countOf(skipped.length, 'record was', 'records were')} skipped:`;
  if (updated === 0) return skips;

  return `That includes ${updated} that you already had, now with an outcome or words filled in. ${skips}`;
}

function surprisesFirst(skipped: Skipped[]): (Skipped & { id: string })[] {
  return [
    ...skipped.filter(({ reason }) => reason !== 'alreadyHere'),
    ...skipped.filter(({ reason }) => reason === 'alreadyHere'),
  ].map((item) => ({ ...item, id: `${item.kind}/${item.position}` }));
}

function nameOf(skipped: Skipped, formatDate: (time: number) => string): string {
  const place = `${RECORD_KIND_LABELS[skipped.kind]} ${skipped.position} in the file`;
  if (skipped.reason === 'damaged') return place;

  const { kind, value } = skipped.record;
  if (kind === 'worry' && value.words) return value.words.text;

  return `${place}, from ${formatDate(madeAt(value))}`;
}
