import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useWorry } from '../../shell/account';
import { Screen } from '../../ui/screen';
import { exerciseHref } from './exercise-href';
import { WorryInView } from './player/worry-in-view';
import { TechniqueCards } from './technique-cards';

export function ChooseTechniqueScreen(): ReactNode {
  const { worryId } = useLocalSearchParams<{ worryId?: string }>();
  const worry = useWorry(worryId);

  return (
    <Screen title="Choose an exercise">
      <WorryInView text={worry?.words?.text} />
      <TechniqueCards onChoose={(id) => router.replace(exerciseHref(id, worry?.id))} />
    </Screen>
  );
}
