import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhone } from '../../shell/phone';
import { useLocalValue } from '../../shell/use-local-value';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { Screen } from '../../ui/screen';
import { HelpOffer } from '../help/help-offer';
import { ReminderOffer } from '../reminders/reminder-offer';
import { FIRST_WORRY } from './answers';
import { NotMedicalNotice } from './not-medical-notice';
import { ResearchCard } from './research-card';

export function FirstInsightScreen(): ReactNode {
  const firstWorry = useLocalValue(usePhone().local, FIRST_WORRY);
  const message = firstWorry
    ? `You gave yours ${firstWorry.probability}%. Soon you'll have numbers of your own.`
    : "Log a few, and you'll have numbers of your own.";

  return (
    <Screen
      title="Step 3 of 3"
      footer={<Button label="Continue" onPress={() => router.navigate('/sign-in')} />}
    >
      <Intro title="Worries often overshoot" message={message} />
      {firstWorry && <HelpOffer texts={Object.values(firstWorry.words)} />}
      <ResearchCard />
      {firstWorry && <ReminderOffer />}
      <NotMedicalNotice />
    </Screen>
  );
}
