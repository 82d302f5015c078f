import { countOf } from '@predictions/core';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { WaitingBubble } from './bubbles';
import { CRISIS_TITLE } from './crisis-card';
import { FAILURE_WORDING, UnansweredNotice } from './unanswered-notice';
import type { SendingStatus } from './use-sending';

// Early enough that the limit is no surprise, and late enough that there is no counter to watch.
const FEW_MESSAGES = 5;

interface Props {
  status: SendingStatus;
  awaitsReply: boolean;
  onRetry: () => void;
}

/** What follows the last message. */
export function ChatEnding({ status, awaitsReply, onRetry }: Props): ReactNode {
  const isFocused = useIsFocused();

  useAnnouncement(isFocused ? announcementOf(status) : undefined);

  if (status.kind === 'waiting') return <WaitingBubble />;

  if (awaitsReply) {
    const failure = status.kind === 'failed' ? status.failure : null;
    return <UnansweredNotice failure={failure} onRetry={onRetry} />;
  }

  if (status.kind !== 'reply' || status.messagesLeft > FEW_MESSAGES) return null;

  return (
    <Text variant="caption" color="muted" centered>
      {describeRemaining(status.messagesLeft)}
    </Text>
  );
}

function announcementOf(status: SendingStatus): string | undefined {
  switch (status.kind) {
    case 'reply':
      return status.text;
    case 'crisis':
      return CRISIS_TITLE;
    case 'failed':
      return FAILURE_WORDING[status.failure].title;
    default:
      return undefined;
  }
}

function describeRemaining(messagesLeft: number): string {
  if (messagesLeft === 0) return 'That was the last reply for today. Tools are always open.';

  return `${countOf(messagesLeft, 'more message')} today`;
}
