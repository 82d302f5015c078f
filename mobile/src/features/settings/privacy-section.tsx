import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePreferences } from '../../shell/account';
import { List, ListRow, SwitchRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { AppLockRow } from '../privacy/app-lock-row';
import { useSetPreferences } from './use-set-preferences';

const BLUR_DETAIL = Platform.select({
  android: 'Hides the app when you switch away, and blocks screenshots.',
  default: 'Hides the app when you switch away.',
});

export function PrivacySection(): ReactNode {
  const { blurEnabled } = usePreferences();
  const setPreferences = useSetPreferences();

  return (
    <Section title="Privacy">
      <List>
        <SwitchRow
          icon="eye-off-outline"
          title="Privacy blur"
          detail={BLUR_DETAIL}
          value={blurEnabled}
          onChange={(isEnabled) => setPreferences({ blurEnabled: isEnabled })}
        />
        <AppLockRow />
        <ListRow
          icon="shield-checkmark-outline"
          title="What we can and can't read"
          onPress={() => router.navigate('/settings/privacy')}
        />
      </List>
    </Section>
  );
}
