import { type ChatMessage, EXERCISE_NAMES } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles, useColors } from '../../ui/theme';
import { exerciseHref } from '../tools/exercise-href';
import { ReportButton } from './report-button';

export function UserBubble({ text }: { text: string }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.bubble, styles.user]}>
      <Text selectable aria-label={`You: ${text}`}>
        {text}
      </Text>
    </View>
  );
}

export function ReplyBubble({ reply }: { reply: ChatMessage }): ReactNode {
  const styles = useStyles();
  const { text, exercise } = reply;

  return (
    <Row gap="none" align="flex-end">
      <Column style={[styles.bubble, styles.reply]}>
        <Text selectable aria-label={`Companion: ${text}`}>
          {text}
        </Text>
        {exercise && (
          <Button
            kind="secondary"
            label={EXERCISE_NAMES[exercise]}
            onPress={() => router.navigate(exerciseHref(exercise))}
          />
        )}
      </Column>
      <ReportButton reply={reply} />
    </Row>
  );
}

export function WaitingBubble(): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  return (
    <Row accessible aria-busy gap="sm" style={[styles.bubble, styles.reply]}>
      <ActivityIndicator color={colors.accent} />
      <Text color="muted">Writing a reply…</Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: space.xs,
    backgroundColor: colors.accentSoft,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: space.xs,
    backgroundColor: colors.card,
  },
}));
