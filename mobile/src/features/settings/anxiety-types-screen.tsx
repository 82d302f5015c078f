import type { ReactNode } from 'react';

import { usePreferences } from '../../shell/account';
import { Screen } from '../../ui/screen';
import { AnxietyTypeList } from '../onboarding/anxiety-type-list';
import { useSetPreferences } from './use-set-preferences';

export function AnxietyTypesScreen(): ReactNode {
  const { anxietyTypes } = usePreferences();
  const setPreferences = useSetPreferences();

  return (
    <Screen title="Anxiety types">
      <AnxietyTypeList
        chosen={anxietyTypes}
        onChange={(chosen) => setPreferences({ anxietyTypes: chosen })}
      />
    </Screen>
  );
}
