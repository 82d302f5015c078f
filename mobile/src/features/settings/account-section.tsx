import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { List, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { SubscriptionRows } from '../paywall/subscription-rows';
import { SignOutRow } from './sign-out-row';

export function AccountSection(): ReactNode {
  return (
    <Section title="Account">
      <List>
        <SubscriptionRows />
        <ListRow
          icon="people-outline"
          title="Invite a friend"
          onPress={() => router.navigate('/invite')}
        />
      </List>
      <List>
        <SignOutRow />
        <ListRow
          destructive
          icon="trash-outline"
          title="Delete account"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </List>
    </Section>
  );
}
