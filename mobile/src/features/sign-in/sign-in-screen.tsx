import type { ReactNode } from 'react';

import { Intro } from '../../ui/intro';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { InviteCodeField } from '../invite/invite-code-field';
import { useInviteCode } from '../invite/use-invite-code';
import { SignInButtons } from './sign-in-buttons';

export function SignInScreen(): ReactNode {
  const inviteCode = useInviteCode();

  return (
    <Screen title="Sign in" footer={<SignInButtons inviteCode={inviteCode} />}>
      <Intro
        title="Keep your journal safe"
        message="Sign in so that a lost phone doesn't take it with it."
      />
      <List>
        <ListRow
          icon="lock-closed-outline"
          title="Your words stay yours"
          detail="Your journal is encrypted on this phone before it is synced."
        />
        <ListRow
          icon="stats-chart-outline"
          title="What our server sees"
          detail="Categories, probabilities, times and outcomes, and your settings, subscription and invitations. It reads a chat only to answer it."
        />
        <ListRow
          icon="eye-off-outline"
          title="No ads, no tracking"
          detail="We never sell your data."
        />
      </List>
      <InviteCodeField />
    </Screen>
  );
}
