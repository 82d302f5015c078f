import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhone } from '../../shell/phone';
import { useDraft } from '../../shell/use-local-value';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { Screen } from '../../ui/screen';
import { CHOSEN_ANXIETY_TYPES } from './answers';
import { AnxietyTypeList } from './anxiety-type-list';

export function WelcomeScreen(): ReactNode {
  const { local } = usePhone();
  const [chosen, setChosen] = useDraft(local, CHOSEN_ANXIETY_TYPES);

  const footer = (
    <>
      <Button label="Continue" onPress={() => router.navigate('/onboarding/worry')} />
      <Button
        kind="quiet"
        label="I already have an account"
        onPress={() => router.navigate('/sign-in')}
      />
    </>
  );

  return (
    <Screen title="Step 1 of 3" footer={footer}>
      <Intro
        title="Put your fears to the test"
        message="Write down what you fear, then see what really happens."
      />
      <AnxietyTypeList chosen={chosen} onChange={setChosen} />
    </Screen>
  );
}
