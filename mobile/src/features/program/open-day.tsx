import {
  answerProblem,
  type DayContent,
  type DayNumber,
  LAST_DAY,
  type ProgramFocus,
  recordsOf,
} from '@predictions/core';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { LocalValue } from '../../data/local-values';
import { useAccount, useRecords } from '../../shell/account';
import { goBack } from '../../shell/go-back';
import { useServices } from '../../shell/services';
import { useDraft } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AnswerField } from '../tools/answer-field';
import { DayPractice } from './day-practice';
import { Lesson } from './lesson';
import { PastReflection } from './past-reflection';
import { useProgramActions } from './use-program';
import { WeekReview } from './week-review';

function reflectionDraft(day: DayNumber): LocalValue<string> {
  return { key: `reflectionDraft.${day}`, schema: z.string(), fallback: '' };
}

interface Props {
  day: DayNumber;
  content: DayContent;
  focus: ProgramFocus | null;
}

export function OpenDay({ day, content, focus }: Props): ReactNode {
  const { haptics } = useServices();
  const { local } = useAccount();
  const records = useRecords('programDay');
  const actions = useProgramActions();
  const save = useSave();
  const [reflection, setReflection] = useDraft(local, reflectionDraft(day));

  // Two phones can each finish a day, and then both reflections are kept.
  const finishes = recordsOf(records, 'finished').filter((finish) => finish.day === day);
  const reflected = finishes.filter((finish) => finish.reflection !== '');
  const isFinished = finishes.length > 0;
  const hasDraft = reflection !== '';

  function finishDay(): void {
    const isSaved = save(() => {
      actions.finishDay(day, reflection);
      local.remove(reflectionDraft(day));
    });
    if (!isSaved) return;

    haptics.tap();
    goBack();
  }

  const footer = (!isFinished || hasDraft) && (
    <Button
      label={isFinished ? 'Save reflection' : `Finish day ${day}`}
      disabled={answerProblem(reflection) !== undefined}
      onPress={finishDay}
    />
  );

  return (
    <Screen title={`Day ${day} of ${LAST_DAY}`} footer={footer}>
      <Text variant="display">{content.title}</Text>
      <Lesson paragraphs={content.lesson} />
      <DayPractice day={day} content={content} />
      <Section title="Reflect">
        {reflected.map((finish) => (
          <PastReflection key={finish.id} question={content.question} finish={finish} />
        ))}
        {(reflected.length === 0 || hasDraft) && (
          <AnswerField
            label={content.question}
            hint="A line is plenty. Only thinking about it is fine too."
            value={reflection}
            onChange={setReflection}
          />
        )}
      </Section>
      {day === LAST_DAY && <WeekReview category={focus?.category ?? null} />}
    </Screen>
  );
}
