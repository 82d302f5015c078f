import {
  answerProblem,
  type DayContent,
  type DayNumber,
  isFocusedDay,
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
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { HelpOffer } from '../help/help-offer';
import { AnswerField } from '../tools/answer-field';
import { DayPractice } from './day-practice';
import { Lesson } from './lesson';
import { PastReflection } from './past-reflection';
import { useProgramActions } from './use-program';
import { WeekReview } from './week-review';
import { WordedLesson } from './worded-lesson';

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
    if (!save(() => actions.finishDay(day, reflection))) return;

    setReflection('');
    haptics.tap();
  }

  const footer =
    isFinished && !hasDraft ? (
      <DayDone day={day} />
    ) : (
      <Button
        label={isFinished ? 'Save reflection' : `Finish day ${day}`}
        disabled={answerProblem(reflection) !== undefined}
        onPress={finishDay}
      />
    );

  return (
    <Screen title={`Day ${day} of ${LAST_DAY}`} footer={footer}>
      <Text variant="display">{content.title}</Text>
      {isFocusedDay(day) && focus ? (
        <WordedLesson day={day} focus={focus} builtIn={content.lesson} />
      ) : (
        <Lesson paragraphs={content.lesson} />
      )}
      {content.caution !== undefined && <Notice message={content.caution} />}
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
      <HelpOffer texts={[reflection, ...reflected.map((finish) => finish.reflection)]} />
      {day === LAST_DAY && <WeekReview category={focus?.category ?? null} />}
    </Screen>
  );
}

function DayDone({ day }: { day: DayNumber }): ReactNode {
  const message =
    day === LAST_DAY ? 'You have finished the last day.' : `You have finished day ${day}.`;

  useAnnouncement(message);

  return (
    <>
      <Text color="muted" centered>
        {message}
      </Text>
      <Button kind="secondary" label="Done" onPress={goBack} />
    </>
  );
}
