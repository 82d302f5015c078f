import {
  type AnxietyType,
  type Exercise,
  EXERCISE_NAMES,
  mayFeedChecking,
} from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { DistressField } from '../distress-field';
import { EXERCISE_ICONS } from '../exercise-icons';
import { WorryInView } from './worry-in-view';

interface Props {
  exercise: Exercise;
  anxietyTypes: readonly AnxietyType[];
  worryText: string | undefined;
  onBegin: (distress: number | null) => void;
  /** Given when an unfinished session is waiting. */
  onResume?: () => void;
}

export function IntroductionPage({
  exercise,
  anxietyTypes,
  worryText,
  onBegin,
  onResume,
}: Props): ReactNode {
  const [distress, setDistress] = useState<number | null>(null);
  const [isStartingAgain, setIsStartingAgain] = useState(false);
  const offersResume = onResume !== undefined && !isStartingAgain;

  const footer = offersResume ? (
    <>
      <Button label="Carry on" onPress={onResume} />
      <Button kind="quiet" label="Start a new one" onPress={() => setIsStartingAgain(true)} />
    </>
  ) : (
    <Button label="Begin" onPress={() => onBegin(distress)} />
  );

  return (
    <Screen title="" footer={footer}>
      <Intro
        icon={EXERCISE_ICONS[exercise.id]}
        title={EXERCISE_NAMES[exercise.id]}
        message={exercise.introduction}
      />
      <WorryInView text={worryText} />
      {mayFeedChecking(exercise.id, anxietyTypes) && (
        <Notice
          title="Once is enough"
          message="With intrusive thoughts or health fears, debating a thought can become another way of checking. If you want to repeat this until you feel sure, try Leaves on a stream instead."
        />
      )}
      {offersResume ? (
        <Notice
          icon="bookmark-outline"
          title="Your place is kept"
          message="You can carry on from where you stopped."
        />
      ) : (
        <DistressField value={distress} onChange={setDistress} />
      )}
    </Screen>
  );
}
