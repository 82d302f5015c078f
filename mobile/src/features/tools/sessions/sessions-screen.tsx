import { EXERCISE_NAMES, formatRating, type ToolSession } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDateFormat } from '../../../shell/use-date-format';
import { EmptyState } from '../../../ui/empty-state';
import { List, ListRow } from '../../../ui/list';
import { ListScreen } from '../../../ui/list-screen';
import { EXERCISE_ICONS } from '../exercise-icons';
import { useToolSessions } from './use-tool-sessions';

export function SessionsScreen(): ReactNode {
  const sessions = useToolSessions();
  const formatTime = useDateFormat('dayAndTime');

  return (
    <ListScreen
      title="Past sessions"
      items={sessions}
      renderItem={(session) => (
        <List>
          <ListRow
            icon={EXERCISE_ICONS[session.techniqueId]}
            title={EXERCISE_NAMES[session.techniqueId]}
            detail={`${formatTime(session.startedAt)}\n${howItWent(session)}`}
            onPress={() => router.navigate(`/sessions/${session.id}`)}
          />
        </List>
      )}
      empty={
        <EmptyState
          icon="albums-outline"
          title="No sessions yet"
          message="Try any exercise, and your answers will be kept here."
        />
      }
    />
  );
}

function howItWent({ completed, willingness, distressBefore, distressAfter }: ToolSession): string {
  if (!completed) return 'Partly done';
  if (willingness !== null) return formatRating(willingness);
  if (distressBefore === null || distressAfter === null) return 'Done';

  return `Distress ${distressBefore} before, ${distressAfter} after`;
}
