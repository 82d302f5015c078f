import { type ReactNode, useState } from 'react';

import { isOrdinary } from '../../data/api/errors';
import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { KNOWS_OF_CODE } from './remembered';

const QUESTION = {
  title: 'Continue without your earlier words?',
  message:
    'Nothing is deleted: if you find the old code, it will still open them. You get a new code for what you write from now on, and your other phones will ask for it.',
  confirmLabel: 'Continue',
};

export function ContinueWithoutButton(): ReactNode {
  const { dialogs, monitoring } = useServices();
  const { keys, local } = useAccount();
  const save = useSave();
  const [isBusy, setIsBusy] = useState(false);

  async function confirmAndContinue(): Promise<void> {
    if (!(await dialogs.confirm(QUESTION))) return;
    setIsBusy(true);

    try {
      await keys.continueWithoutOldWords();
      save(() => local.remove(KNOWS_OF_CODE));
    } catch (error) {
      if (!isOrdinary(error)) monitoring.report(error);
      showToast("We couldn't reach the server, so nothing changed. Try again when you're online.");
    }
    setIsBusy(false);
  }

  return (
    <Button
      kind="quiet"
      label="Continue without them"
      busy={isBusy}
      onPress={() => void confirmAndContinue()}
    />
  );
}
