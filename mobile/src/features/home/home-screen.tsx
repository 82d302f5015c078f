import { countOf, openWorries, scoreWorries, statusOf } from '@predictions/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { usePreferences, useWorries } from '../../shell/account';
import { useDateFormat } from '../../shell/use-date-format';
import { useNow } from '../../shell/use-time';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { List, ListRow } from '../../ui/list';
import { ListScreen } from '../../ui/list-screen';
import { Text } from '../../ui/text';
import { TodayInProgram } from '../program/program-card';
import { JournalNotices } from '../recovery/journal-notices';
import { RecoveryOffer } from '../recovery/recovery-offer';
import { ScoreSummary } from '../scores/score-summary';
import { MilestoneCelebration } from '../tree/milestone-celebration';
import { TreeProgress } from '../tree/tree-progress';
import { WorryRow } from '../worries/worry-row';
import { HomeActions } from './home-actions';
import { NothingPending } from './nothing-pending';

export function HomeScreen(): ReactNode {
  const worries = useWorries();
  const { scoresHidden } = usePreferences();
  const now = useNow();
  const formatTime = useDateFormat('dayAndTime');
  const score = useMemo(() => scoreWorries(worries), [worries]);
  const open = useMemo(() => openWorries(worries), [worries]);

  const header = (
    <>
      <JournalNotices />
      {!scoresHidden && (
        <Card>
          <ScoreSummary score={score} />
          <Divider />
          <TreeProgress falseAlarms={score?.falseAlarms ?? 0} />
        </Card>
      )}
      <Text variant="heading">Your worries</Text>
    </>
  );

  const after = (
    <>
      <RecoveryOffer />
      <TodayInProgram />
      {score && (
        <List>
          <ListRow
            icon="albums-outline"
            title="History"
            detail={countOf(score.resolved, 'resolved worry', 'resolved worries')}
            onPress={() => router.navigate('/history')}
          />
        </List>
      )}
    </>
  );

  return (
    <>
      <MilestoneCelebration />
      <ListScreen
        header={header}
        items={open}
        renderItem={(worry) => (
          <WorryRow
            worry={worry}
            status={statusOf(worry, now)}
            when={`By ${formatTime(worry.deadline)}`}
          />
        )}
        empty={<NothingPending hasLoggedBefore={worries.length > 0} />}
        after={after}
        footer={<HomeActions />}
      />
    </>
  );
}
