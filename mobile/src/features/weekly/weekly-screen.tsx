import { earlierWeek, weeklyReport } from '@predictions/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useJournalInView } from '../insights/use-journal-in-view';
import { WeekFindings } from './week-findings';
import { WeekPicker } from './week-picker';

const TITLE = 'Weekly report';

export function WeeklyScreen(): ReactNode {
  const { worries, now, zone } = useJournalInView();
  const [weeksAgo, setWeeksAgo] = useState(1);
  const report = useMemo(
    () => weeklyReport(worries, earlierWeek(weeksAgo, now, zone), zone),
    [worries, weeksAgo, now, zone],
  );

  const isFirstWeek =
    worries.length > 0 && worries.every(({ createdAt }) => createdAt >= report.week.end);

  if (isFirstWeek && weeksAgo === 1) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="calendar-outline"
          title="Your first report comes on Monday"
          message="It looks back at the week: when you worried most, and how things turned out."
        />
      </Screen>
    );
  }

  const shareButton = (
    <Button
      icon="share-outline"
      label="Share this week"
      onPress={() => router.navigate({ pathname: '/share', params: { weeksAgo } })}
    />
  );

  return (
    <Screen title={TITLE} footer={report.score && shareButton}>
      <WeekPicker
        week={report.week}
        weeksAgo={weeksAgo}
        hasEarlier={worries.some(({ createdAt }) => createdAt < report.week.start)}
        onChange={setWeeksAgo}
      />
      <WeekFindings report={report} />
    </Screen>
  );
}
