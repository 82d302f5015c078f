import { earlierWeek, weeklyReport } from '@predictions/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useJournalInView } from '../insights/use-journal-in-view';
import { WeekFindings } from './week-findings';
import { WeekPicker } from './week-picker';

export function WeeklyScreen(): ReactNode {
  const { worries, now, zone } = useJournalInView();
  const [weeksAgo, setWeeksAgo] = useState(1);
  const report = useMemo(
    () => weeklyReport(worries, earlierWeek(weeksAgo, now, zone), zone),
    [worries, weeksAgo, now, zone],
  );

  const shareButton = (
    <Button
      icon="share-outline"
      label="Share this week"
      onPress={() => router.navigate({ pathname: '/share', params: { weeksAgo } })}
    />
  );

  return (
    <Screen title="Weekly report" footer={report.score && shareButton}>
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
