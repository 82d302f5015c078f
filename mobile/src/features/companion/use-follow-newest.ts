import { awaitsReply, type ChatMessage } from '@predictions/core';
import { type RefObject, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

interface Following {
  onListLayout: (event: LayoutChangeEvent) => void;
  onNewestLayout: (event: LayoutChangeEvent) => void;
  stopFollowing: () => void;
}

/**
 * Brings the inverted list to its end, until the user scrolls. An answer that is taller than the
 * list is shown from its top, since the crisis card opens with what matters most.
 */
export function useFollowNewest(
  list: RefObject<FlatList<ChatMessage> | null>,
  messages: readonly ChatMessage[],
): Following {
  const newestId = messages.at(-1)?.id;
  const heights = useRef({ list: Infinity, newest: 0 });
  const scrolledAwayFrom = useRef<string>(undefined);

  function measure(part: 'list' | 'newest', { nativeEvent }: LayoutChangeEvent): void {
    heights.current[part] = nativeEvent.layout.height;
    if (scrolledAwayFrom.current === newestId) return;

    const overflow = Math.max(0, heights.current.newest - heights.current.list);
    list.current?.scrollToOffset({ offset: awaitsReply(messages) ? 0 : overflow, animated: false });
  }

  return {
    onListLayout: (event) => measure('list', event),
    onNewestLayout: (event) => measure('newest', event),
    stopFollowing() {
      scrolledAwayFrom.current = newestId;
    },
  };
}
