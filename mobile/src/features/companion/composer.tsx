import { MAX_MESSAGE_LENGTH, messageProblem, textLength } from '@predictions/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import type { LocalValue } from '../../data/local-values';
import { useAccount } from '../../shell/account';
import { useDraft } from '../../shell/use-local-value';
import { IconButton } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { radius, TOUCH_TARGET } from '../../ui/theme';
import { HelpOffer } from '../help/help-offer';

const MESSAGE_DRAFT: LocalValue<string> = { key: 'messageDraft', schema: z.string(), fallback: '' };
const COUNT_FROM = 800;

interface Props {
  isWaiting: boolean;
  /** Says whether the message was taken. If not, it stays in the box. */
  onSend: (text: string) => boolean;
}

export function Composer({ isWaiting, onSend }: Props): ReactNode {
  const [draft, setDraft] = useDraft(useAccount().local, MESSAGE_DRAFT);
  const length = textLength(draft);
  const problem = length === 0 ? undefined : messageProblem(draft);
  const isHeldBack = isWaiting || problem !== undefined;

  function send(): void {
    if (onSend(draft)) setDraft('');
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.offer}>
        {/* Messages are checked as they are sent, and this one cannot be sent yet. */}
        {isHeldBack && <HelpOffer texts={[draft]} />}
      </ScrollView>
      <FieldError message={problem} />
      {length >= COUNT_FROM && (
        <Text variant="caption" color="muted">
          {length} of {MAX_MESSAGE_LENGTH} characters
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <Input
          multiline
          label="Message"
          placeholder="What's on your mind?"
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label="Send"
          disabled={isHeldBack || length === 0}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 0 },
  input: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 120, borderRadius: radius.card },
});
