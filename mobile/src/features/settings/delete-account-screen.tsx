import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { isOrdinary, isUnauthorized } from '../../data/api/errors';
import { usePhone } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useManageSubscription } from '../paywall/use-subscription';
import { SignInAgainNotice } from '../recovery/sign-in-again-notice';

const CONFIRMATION = 'DELETE';

const OFFLINE = "You're offline, so nothing was deleted. Connect and try again.";
const SIGNED_OUT = 'Nothing was deleted. Sign in again first, so that we know it is you.';
// The request may have arrived and only its answer been lost.
const UNCONFIRMED = "The deletion didn't finish. Please try again in a moment.";

export function DeleteAccountScreen(): ReactNode {
  const { monitoring, network } = useServices();
  const phone = usePhone();
  const manageSubscription = useManageSubscription();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function deleteAccount(): Promise<void> {
    if (!network.isOnline()) return setProblem(OFFLINE);
    setProblem(undefined);
    setIsBusy(true);

    try {
      await phone.deleteAccount();
      showToast('Your account and your journal have been deleted.');
    } catch (error) {
      if (!isOrdinary(error)) monitoring.report(error);
      setProblem(isUnauthorized(error) ? SIGNED_OUT : UNCONFIRMED);
      setIsBusy(false);
    }
  }

  const footer = (
    <Button
      kind="destructive"
      label="Delete my account"
      disabled={typed.trim() !== CONFIRMATION}
      busy={isBusy}
      onPress={() => void deleteAccount()}
    />
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <Intro
        title="This can't be undone"
        message="Everything is removed from our server and from all of your phones."
      />
      <List>
        <ListRow
          icon="card-outline"
          title="Cancel your subscription separately"
          detail="Deleting your account doesn't stop the store from charging you."
          onPress={manageSubscription}
        />
        <ListRow
          icon="share-outline"
          title="Export a copy first"
          onPress={() => router.navigate('/settings/export')}
        />
      </List>
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        error={problem}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <SignInAgainNotice />
    </Screen>
  );
}
