import {
  countOf,
  EXERCISE_NAMES,
  MIN_RATED_SESSIONS,
  reliefSentence,
  whatHelps,
} from '@predictions/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { exerciseHref } from './exercise-href';
import { EXERCISE_ICONS } from './exercise-icons';
import { useToolSessions } from './sessions/use-tool-sessions';

export function WhatHelpsYou(): ReactNode {
  const sessions = useToolSessions();
  const ranking = useMemo(() => whatHelps(sessions), [sessions]);
  if (sessions.length === 0) return null;

  const detail =
    ranking.length > 0
      ? 'By your own ratings, the biggest drop first. An exercise can be worth doing even when distress stays.'
      : `Rate your distress before and after an exercise. Once you have done that ${MIN_RATED_SESSIONS} times, it shows here.`;

  return (
    <Section title="What helps you" detail={detail}>
      <List>
        {ranking.map((tool) => (
          <ListRow
            key={tool.id}
            icon={EXERCISE_ICONS[tool.id]}
            title={EXERCISE_NAMES[tool.id]}
            detail={reliefSentence(tool)}
            onPress={() => router.navigate(exerciseHref(tool.id))}
          />
        ))}
        <ListRow
          icon="albums-outline"
          title="Past sessions"
          detail={countOf(sessions.length, 'session')}
          onPress={() => router.navigate('/sessions')}
        />
      </List>
    </Section>
  );
}
