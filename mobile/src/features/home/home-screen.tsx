import { countResolved, statusOf, type Worry } from '@predictions/core';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useOpenWorries, usePreferences, useScore } from '../../shell/account';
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
  const score = useScore();
  const open = useOpenWorries();
  const { scoresHidden } = usePreferences();
  const now = useNow();
  const formatTime = useDateFormat('dayAndTime');

  // One due worry goes above the scores, which can fill a small phone's screen by themselves.
  const [first] = open;
  const onTop = first && statusOf(first, now) === 'due' && !scoresHidden ? first : undefined;
  const listed = useMemo(() => open.filter((worry) => worry !== onTop), [open, onTop]);

  function renderWorry(worry: Worry): ReactElement {
    return (
      <WorryRow
        worry={worry}
        status={statusOf(worry, now)}
        when={`By ${formatTime(worry.deadline)}`}
      />
    );
  }

  const header = (
    <>
      <JournalNotices />
      {onTop && renderWorry(onTop)}
      {!scoresHidden && (
        <Card>
          <ScoreSummary score={score} />
          <Divider />
          <TreeProgress falseAlarms={score?.falseAlarms ?? 0} />
        </Card>
      )}
      {!onTop && <Text variant="heading">Your worries</Text>}
      {onTop && listed.length > 0 && <Text variant="heading">Your other worries</Text>}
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
            detail={countResolved(score.resolved)}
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
        items={listed}
        renderItem={renderWorry}
        empty={onTop ? <></> : <NothingPending hasLoggedBefore={score !== null} />}
        after={after}
        footer={<HomeActions />}
      />
    </>
  );
}
