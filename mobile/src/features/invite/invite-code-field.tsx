import { INVITE_CODE_LENGTH, readInviteCode } from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { usePhone } from '../../shell/phone';
import { useLocalValue } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';
import { TextField } from '../../ui/text-field';
import { RECEIVED_CODE } from './remembered';

const MALFORMED = `That isn't one of our ${INVITE_CODE_LENGTH}-character codes. Check it, or sign in without one.`;

export function InviteCodeField(): ReactNode {
  const { local } = usePhone();
  const save = useSave();
  const text = useLocalValue(local, RECEIVED_CODE) ?? '';
  const [isTyping, setIsTyping] = useState(false);
  const isMalformed = text.trim() !== '' && readInviteCode(text) === null;

  return (
    <TextField
      label="Invite code (optional)"
      value={text}
      error={isMalformed && !isTyping ? MALFORMED : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(typed) => save(() => local.set(RECEIVED_CODE, typed))}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
    />
  );
}
