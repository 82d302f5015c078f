import {
  SYMPTOM_CAUTION,
  trackRecordFor,
  trackRecordSentence,
  type Worry,
} from '@predictions/core';
import { type ReactNode, useMemo } from 'react';

import { usePreferences } from '../../shell/account';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useJournalInView } from './use-journal-in-view';

const NOT_A_FORECAST = "That is your record so far. It isn't a forecast for this one.";

/** For a worry that is already saved: seen any sooner, this would sway the prediction. */
export function TrackRecord({ worry }: { worry: Worry }): ReactNode {
  const { worries } = useJournalInView();
  const { scoresHidden } = usePreferences();
  const record = useMemo(
    () => (scoresHidden ? null : trackRecordFor(worry, worries)),
    [scoresHidden, worry, worries],
  );
  if (record === null) return null;

  return (
    <Card gap="sm" accessible>
      <Text variant="tag" color="accent">
        Worries like this one
      </Text>
      <Text variant="statement">{trackRecordSentence(record)}</Text>
      <Text variant="caption" color={record.involvesHealth ? 'text' : 'muted'}>
        {record.involvesHealth ? SYMPTOM_CAUTION : NOT_A_FORECAST}
      </Text>
    </Card>
  );
}
