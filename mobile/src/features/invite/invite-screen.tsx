import { INVITE_PATH } from '@predictions/core';
import type { ReactNode } from 'react';

import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { WaitingForServer } from '../settings/waiting-for-server';
import { InviteCodeCard } from './invite-code-card';
import { InviteCounts } from './invite-counts';
import { useInvitations } from './use-invitations';

const TITLE = 'Invite a friend';

export function InviteScreen(): ReactNode {
  const { serverUrl, shareSheet, monitoring } = useServices();
  const { invitations, hasFailed, countShare } = useInvitations();

  if (invitations === null) {
    return (
      <Screen title={TITLE}>
        <WaitingForServer hasFailed={hasFailed} />
      </Screen>
    );
  }

  const { code } = invitations;
  const link = serverUrl + INVITE_PATH + code;

  async function share(): Promise<void> {
    try {
      await shareSheet.open(invitation(code, link));
      countShare();
    } catch (error) {
      monitoring.report(error);
      showToast("Sharing didn't work. You can copy the link instead.");
    }
  }

  return (
    <Screen
      title={TITLE}
      footer={<Button icon="share-outline" label="Share invitation" onPress={() => void share()} />}
    >
      <Intro
        title="Know someone who worries?"
        message="Neither of you sees anything about the other. You only see these counts."
      />
      <InviteCodeCard code={code} link={link} />
      <InviteCounts {...invitations} />
      {hasFailed && (
        <Notice
          icon="cloud-offline-outline"
          message="The counts will catch up when you're back online."
        />
      )}
    </Screen>
  );
}

/** It says nothing about the sender's own worries. */
function invitation(code: string, link: string): string {
  return `Predictions is an app where you write down a worry, then see what really happens. Here's an invite code, ${code}: ${link}`;
}
