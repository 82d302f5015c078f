import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../shell/services';
import { useOpenLink } from '../../shell/use-open-link';
import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { NotMedicalNotice } from '../onboarding/not-medical-notice';

export function AboutSection(): ReactNode {
  const { config } = useServices();
  const openLink = useOpenLink();

  return (
    <Section title="Help and terms">
      <List>
        <ListRow
          icon="help-buoy-outline"
          title="Help in a crisis"
          detail="People you can call or text right now"
          onPress={() => router.navigate('/help')}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms of Use"
          onPress={() => openLink(config.termsUrl)}
        />
        <ListRow
          icon="document-lock-outline"
          title="Privacy Policy"
          onPress={() => openLink(config.privacyUrl)}
        />
      </List>
      <NotMedicalNotice />
    </Section>
  );
}
