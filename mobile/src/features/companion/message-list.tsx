import { type ChatMessage, HOUR } from '@predictions/core';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { useDateFormat } from '../../shell/use-date-format';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { GUTTER, space } from '../../ui/theme';
import { ReplyBubble, UserBubble } from './bubbles';
import { CrisisCard } from './crisis-card';
import { useFollowNewest } from './use-follow-newest';

interface Props {
  /** The oldest first. */
  messages: readonly ChatMessage[];
  ending?: ReactElement;
}

/** An inverted list, which keeps the newest message in view when the keyboard takes its room. */
export function MessageList({ messages, ending }: Props): ReactNode {
  const formatTime = useDateFormat('dayAndTime');
  const list = useRef<FlatList<ChatMessage>>(null);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const { onListLayout, onNewestLayout, stopFollowing } = useFollowNewest(list, messages);

  function renderMessage({ item: message, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    const earlier = newestFirst[index + 1];
    const later = newestFirst[index - 1];

    return (
      <Column style={styles.message} onLayout={later ? undefined : onNewestLayout}>
        {!inOneSitting(earlier, message) && (
          <Text variant="tag" color="muted" centered style={styles.time}>
            {formatTime(message.createdAt)}
          </Text>
        )}
        {message.role === 'user' ? (
          <UserBubble text={message.text} />
        ) : (
          <ReplyBubble reply={message} />
        )}
        {message.flaggedCrisis && !later?.flaggedCrisis && <CrisisCard />}
      </Column>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      ListHeaderComponent={ending}
      onLayout={onListLayout}
      onScrollBeginDrag={stopFollowing}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function inOneSitting(earlier: ChatMessage | undefined, message: ChatMessage): boolean {
  return earlier !== undefined && message.createdAt - earlier.createdAt < HOUR;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  message: { paddingBottom: space.md },
  time: { paddingTop: space.md },
});
