import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { usePhone } from '../../shell/phone';
import { useSave } from '../../shell/use-save';
import { showToast } from '../../ui/toast';
import { INVITE_MESSAGES } from './messages';
import { RECEIVED_CODE } from './remembered';

/** Once the server has seen the code, says what became of it and forgets it. */
export function useInviteResult(): void {
  const { local } = usePhone();
  const save = useSave();
  const result = useStore(useAccount().session.state, (state) => state.invite);

  useEffect(() => {
    if (result === null) return;

    showToast(INVITE_MESSAGES[result]);
    save(() => local.remove(RECEIVED_CODE));
  }, [result, save, local]);
}
