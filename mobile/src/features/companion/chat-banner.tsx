import { type ChatMessage, isHelpPinned } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { useNow, useTimeZone } from '../../shell/use-time';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { GUTTER, space, themedStyles, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ClearChatButton } from './clear-chat-button';
import { HELP_PINNED_UNTIL } from './help-pin';

// These lines never scroll away, so at the largest sizes they would leave the chat no room.
const MAX_BANNER_SCALE = 1.3;
const PINNED_HELP = 'Someone can talk with you now';

export function ChatBanner({ messages }: { messages: readonly ChatMessage[] }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const timeZone = useTimeZone();
  const pinnedUntil = useLocalValue(useAccount().local, HELP_PINNED_UNTIL);
  const showsHelp = now < pinnedUntil || isHelpPinned(messages, now, timeZone);

  return (
    <View style={styles.banner}>
      <Row gap="sm" style={styles.disclaimer}>
        <Icon name="information-circle-outline" size={18} color="muted" />
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_BANNER_SCALE}
          style={styles.words}
        >
          This is an AI. It is not therapy.
        </Text>
        {messages.length > 0 && <ClearChatButton />}
      </Row>
      {showsHelp && (
        <Touchable
          label={PINNED_HELP}
          onPress={() => router.navigate('/help')}
          style={styles.pinned}
        >
          <Icon name="call-outline" size={18} color="onAccent" />
          <Text
            variant="tag"
            color="onAccent"
            maxFontSizeMultiplier={MAX_BANNER_SCALE}
            style={styles.words}
          >
            {PINNED_HELP}
          </Text>
          <Icon name="chevron-forward" size={18} color="onAccent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { borderBottomWidth: 1, borderBottomColor: colors.line },
  disclaimer: { minHeight: TOUCH_TARGET, paddingStart: GUTTER, paddingEnd: space.sm },
  pinned: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.accent,
  },
  words: { flex: 1 },
}));
