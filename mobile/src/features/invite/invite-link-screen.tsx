import { readInviteCode } from '@predictions/core';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import type { Phone } from '../../data/phone';
import { goBack } from '../../shell/go-back';
import { usePhone } from '../../shell/phone';
import { useSave } from '../../shell/use-save';
import { showToast } from '../../ui/toast';
import { INVITE_MESSAGES } from './messages';
import { INVITATIONS, RECEIVED_CODE } from './remembered';

/** Takes the code from an invite link, and leaves the person where they were. */
export function InviteLinkScreen(): ReactNode {
  const phone = usePhone();
  const save = useSave();
  const code = readInviteCode(String(useLocalSearchParams().code));

  useFocusEffect(
    useCallback(() => {
      save(() => receive(phone, code));
      goBack();
    }, [save, phone, code]),
  );

  return null;
}

function receive(phone: Phone, code: string | null): void {
  const { account } = phone.state.getState();

  if (code === null) {
    showToast("That invite link is missing part of its code. You don't need one to use the app.");
  } else if (account === null) {
    phone.local.set(RECEIVED_CODE, code);
  } else {
    const isOwn = account.local.get(INVITATIONS)?.code === code;
    showToast(INVITE_MESSAGES[isOwn ? 'own_code' : 'existing_account']);
  }
}
