import type { Worry } from '@predictions/core';
import type { ReactNode } from 'react';

import { goBack } from '../../shell/go-back';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { Screen } from '../../ui/screen';
import { HelpOffer } from '../help/help-offer';
import { TrackRecord } from '../insights/track-record';
import { ReminderOffer } from '../reminders/reminder-offer';
import { WorryExercises } from '../tools/worry-exercises';
import { PredictionCard } from './prediction-card';
import { RoutedWorry } from './routed-worry';

export function SavedScreen(): ReactNode {
  return <RoutedWorry>{(worry) => <Saved worry={worry} />}</RoutedWorry>;
}

function Saved({ worry }: { worry: Worry }): ReactNode {
  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      <Intro
        title="It's written down"
        message="You don't have to keep hold of it. It will be here when it's time to check."
      />
      {worry.words && <HelpOffer texts={Object.values(worry.words)} />}
      <PredictionCard worry={worry} />
      <ReminderOffer />
      <TrackRecord worry={worry} />
      <WorryExercises worry={worry} />
    </Screen>
  );
}
