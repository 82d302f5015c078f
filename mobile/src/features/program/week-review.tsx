import {
  type Category,
  countOf,
  countWorries,
  EXERCISE_NAMES,
  headlineSentence,
  programWeek,
  reliefSentence,
  trackFor,
  whatHelps,
} from '@predictions/core';
import { type ReactNode, useMemo } from 'react';

import { usePreferences, useRecords, useWorries } from '../../shell/account';
import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { EXERCISE_ICONS } from '../tools/exercise-icons';

/** How day 7 ends: the week in the user's own numbers, and what to keep doing. */
export function WeekReview({ category }: { category: Category | null }): ReactNode {
  const { scoresHidden } = usePreferences();
  const records = useRecords('programDay');
  const sessions = useRecords('exerciseSession');
  const worries = useWorries();
  const week = useMemo(() => programWeek(records, worries, sessions), [records, worries, sessions]);
  const [bestTool] = useMemo(() => whatHelps(sessions), [sessions]);
  const isQuiet = week.worriesLogged === 0 && week.score === null && week.exercisesDone === 0;

  return (
    <>
      <Section title="Your week" detail="Since you started the program.">
        <List>
          {isQuiet && (
            <ListRow
              icon="leaf-outline"
              title="Nothing to count this time"
              detail="Reading and thinking it over are part of it too."
            />
          )}
          {week.worriesLogged > 0 && (
            <ListRow
              icon="create-outline"
              title={`${countWorries(week.worriesLogged)} written down`}
            />
          )}
          {week.score && (
            <ListRow
              icon="checkmark-circle-outline"
              title={`${countOf(week.score.resolved, 'prediction')} checked`}
              detail={scoresHidden ? undefined : headlineSentence(week.score)}
            />
          )}
          {week.exercisesDone > 0 && (
            <ListRow
              icon="footsteps-outline"
              title={`${countOf(week.exercisesDone, 'exercise')} done`}
              detail={week.relief ? reliefSentence(week.relief) : undefined}
            />
          )}
        </List>
      </Section>
      <Section title="What to keep doing">
        <List>
          {bestTool && bestTool.averageDrop > 0 && (
            <ListRow
              icon={EXERCISE_ICONS[bestTool.id]}
              title={`${EXERCISE_NAMES[bestTool.id]}: it has helped you most.`}
              detail={reliefSentence(bestTool)}
            />
          )}
          {trackFor(category).keepDoing.map((habit) => (
            <ListRow key={habit} icon="repeat-outline" title={habit} />
          ))}
        </List>
      </Section>
    </>
  );
}
