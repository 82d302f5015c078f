import { dayContent, type DayNumber, type ProgramFocus } from '@predictions/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { goBack } from '../../shell/go-back';
import { useSave } from '../../shell/use-save';
import { Loading } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { RequiresSubscription } from '../paywall/requires-subscription';
import { OpenDay } from './open-day';
import { useProgram, useProgramActions } from './use-program';

export function DayScreen(): ReactNode {
  const params = useLocalSearchParams<{ day: string }>();
  const { schedule, focus } = useProgram();

  const scheduled = schedule?.find(({ day }) => String(day) === params.day);
  if (!scheduled || scheduled.status === 'locked') return <Redirect href="/program" />;

  return (
    <RequiresSubscription feature="program">
      <UnlockedDay key={scheduled.day} day={scheduled.day} focus={focus} />
    </RequiresSubscription>
  );
}

function UnlockedDay({ day, focus }: { day: DayNumber; focus: ProgramFocus | null }): ReactNode {
  const actions = useProgramActions();
  const save = useSave();

  useEffect(() => {
    if (!save(() => actions.openDay(day))) goBack();
  }, [actions, day, save]);

  const content = dayContent(day, focus);
  if (content) return <OpenDay day={day} content={content} focus={focus} />;

  return (
    <Screen>
      <Loading message="Looking at your worries…" />
    </Screen>
  );
}
