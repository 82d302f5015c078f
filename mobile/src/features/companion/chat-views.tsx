import { awaitsReply, type ChatMessage } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GUTTER, space } from '../../ui/theme';
import { ChatBanner } from './chat-banner';
import { ChatEnding } from './chat-ending';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useSending } from './use-sending';

interface Props {
  /** The oldest first. */
  messages: readonly ChatMessage[];
}

export function OpenChat({ messages }: Props): ReactNode {
  const { status, send, retry } = useSending();
  const ending = <ChatEnding status={status} awaitsReply={awaitsReply(messages)} onRetry={retry} />;

  return (
    <ChatFrame
      messages={messages}
      footer={<Composer isWaiting={status.kind === 'waiting'} onSend={send} />}
    >
      {messages.length === 0 ? <EmptyChat /> : <MessageList messages={messages} ending={ending} />}
    </ChatFrame>
  );
}

export function ReadOnlyChat({ messages }: Props): ReactNode {
  const footer = (
    <>
      <Text variant="caption" color="muted" centered>
        New messages need a subscription.
      </Text>
      <Button label="See plans" onPress={() => router.navigate('/paywall')} />
    </>
  );

  return (
    <ChatFrame messages={messages} footer={footer}>
      <MessageList messages={messages} />
    </ChatFrame>
  );
}

function EmptyChat(): ReactNode {
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.empty}>
      <EmptyState
        icon="chatbubbles-outline"
        title="Talk it through"
        message="Start anywhere: what happened, what you fear, or how it feels. A few words are enough."
      />
    </ScrollView>
  );
}

function ChatFrame({
  messages,
  footer,
  children,
}: Props & { footer: ReactNode; children: ReactNode }): ReactNode {
  return (
    <ScreenFrame>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <ChatBanner messages={messages} />
        <Column fill>{children}</Column>
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flexGrow: 1, paddingHorizontal: GUTTER },
  footer: {
    flexShrink: 1,
    paddingHorizontal: GUTTER,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
