import { EXERCISE_NAMES, MAX_MESSAGES_PER_DAY } from '@predictions/core';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { BREATHE_NOW, exerciseHref } from '../tools/exercise-href';
import type { ChatFailure } from './chat-failure';

interface Wording {
  icon: IconName;
  title: string;
  message: string;
  link: { label: string; href: Href };
}

const UNAVAILABLE: Wording = {
  icon: 'cloud-offline-outline',
  title: 'The companion is unavailable, try breathing tools',
  message: 'Your message is kept.',
  link: { label: EXERCISE_NAMES.breathing, href: BREATHE_NOW },
};

const NO_REPLY_YET: Wording = {
  ...UNAVAILABLE,
  icon: 'chatbubble-outline',
  title: 'This message has no reply yet',
};

export const FAILURE_WORDING: Record<ChatFailure, Wording> = {
  unavailable: UNAVAILABLE,
  unexpected: UNAVAILABLE,
  overLimit: {
    icon: 'moon-outline',
    title: "Let's rest here for today",
    message: `The companion answers ${MAX_MESSAGES_PER_DAY} messages a day, and will be back tomorrow. You don't have to settle this before then. This may help you set it down.`,
    link: { label: EXERCISE_NAMES['leaves-on-a-stream'], href: exerciseHref('leaves-on-a-stream') },
  },
  unsubscribed: {
    icon: 'lock-closed-outline',
    title: "Your subscription couldn't be confirmed",
    message: 'Your message is kept. If you have just subscribed, try again in a minute.',
    link: { label: 'Open Settings', href: '/settings' },
  },
  signedOut: {
    icon: 'person-outline',
    title: 'Sign in again to get a reply',
    message: 'Your message is kept.',
    link: { label: 'Go to sign-in', href: '/settings/sync' },
  },
};

interface Props {
  /** Null when it is not known, as after a restart. */
  failure: ChatFailure | null;
  onRetry: () => void;
}

export function UnansweredNotice({ failure, onRetry }: Props): ReactNode {
  const { link, ...wording } = failure ? FAILURE_WORDING[failure] : NO_REPLY_YET;

  return (
    <Notice {...wording}>
      <Column gap="xs">
        <Button kind="secondary" label={link.label} onPress={() => router.navigate(link.href)} />
        <Button kind="quiet" label="Try again" onPress={onRetry} />
      </Column>
    </Notice>
  );
}
