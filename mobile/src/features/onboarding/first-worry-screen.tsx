import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { usePhone } from '../../shell/phone';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { WorryFormScreen } from '../worries/form/worry-form-screen';
import { FIRST_WORRY, FIRST_WORRY_DRAFT } from './answers';

export function FirstWorryScreen(): ReactNode {
  const { local } = usePhone();
  const [wasSavedEarlier] = useState(() => local.get(FIRST_WORRY) !== null);
  const goOn = (): void => router.replace('/onboarding/insight');

  // A first worry that is already saved is locked, like any other.
  if (wasSavedEarlier) return <Redirect href="/onboarding/insight" />;

  return (
    <WorryFormScreen
      title="Step 2 of 3"
      intro={
        <Intro
          title="Start with one worry"
          message="A small one is fine. Only you can read your words."
        />
      }
      after={<Button kind="quiet" label="Nothing comes to mind" onPress={goOn} />}
      local={local}
      storedDraft={FIRST_WORRY_DRAFT}
      write={(prediction) => local.set(FIRST_WORRY, prediction)}
      onSaved={goOn}
    />
  );
}
