import {
  findPatterns,
  isMostlyFalseAlarms,
  needsSymptomCaution,
  type Pattern,
  patternOutcomeSentence,
  patternSize,
  patternTitle,
  statusOf,
  SYMPTOM_CAUTION,
} from '@predictions/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { useDateFormat } from '../../shell/use-date-format';
import { useNow } from '../../shell/use-time';
import { EmptyState } from '../../ui/empty-state';
import { Intro } from '../../ui/intro';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { Text } from '../../ui/text';
import { WorryRow } from '../worries/worry-row';
import { useJournalInView } from './use-journal-in-view';

export function PatternScreen(): ReactNode {
  const pattern = useRoutedPattern();
  const now = useNow();
  const formatDate = useDateFormat('date');
  const newestFirst = useMemo(
    () => [...(pattern?.worries ?? [])].sort((first, second) => second.createdAt - first.createdAt),
    [pattern],
  );

  return (
    <ListScreen
      title="Pattern"
      header={pattern && <PatternSummary pattern={pattern} />}
      items={newestFirst}
      renderItem={(worry) => (
        <WorryRow
          worry={worry}
          status={statusOf(worry, now)}
          when={`Logged ${formatDate(worry.createdAt)}`}
        />
      )}
      empty={
        <EmptyState
          icon="repeat-outline"
          title="No longer a pattern"
          message="Go back to Insights to see the ones that stand out now."
        />
      }
    />
  );
}

/**
 * The route holds the pattern's rank, because its id would put the user's word in an address.
 * Ranks shift when a worry is deleted, so the screen holds on to the pattern that it opened with.
 */
function useRoutedPattern(): Pattern | undefined {
  const { rank } = useLocalSearchParams<{ rank: string }>();
  const { worries, now } = useJournalInView();
  const patterns = useMemo(() => findPatterns(worries, now), [worries, now]);
  const [id] = useState(patterns[Number(rank)]?.id);

  return patterns.find((pattern) => pattern.id === id);
}

function PatternSummary({ pattern }: { pattern: Pattern }): ReactNode {
  const { score } = pattern;

  return (
    <Column>
      <Intro title={patternTitle(pattern)} message={patternSize(pattern)} />
      {score && isMostlyFalseAlarms(score) && (
        <Text variant="statement">{patternOutcomeSentence(score)}</Text>
      )}
      {needsSymptomCaution(pattern) && (
        <Text variant="caption" color="muted">
          {SYMPTOM_CAUTION}
        </Text>
      )}
    </Column>
  );
}
