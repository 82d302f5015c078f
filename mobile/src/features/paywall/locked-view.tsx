import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TreePicture } from '../tree/tree-picture';
import { LockReason } from './lock-reason';
import { HAS_SEEN_PAYWALL, KNOWN_ENTITLEMENT } from './remembered';
import { useOffers } from './use-offers';

export function LockedView(): ReactNode {
  const offers = useOffers().offers ?? [];
  const isTrialUsed = offers.length > 0 && offers.every((offer) => offer.trialLength === null);

  useFirstPaywall();

  return (
    <Screen
      footer={<Button label={isTrialUsed ? 'Subscribe' : 'Start trial'} onPress={openPaywall} />}
    >
      <LockReason />
      <Column align="center" style={styles.middle}>
        <TreePicture stage="seed" style={styles.picture} />
        <Text variant="title" centered>
          Ready when you are
        </Text>
        <Text color="muted" centered>
          Your journal opens with a subscription. What you've written is kept, and crisis help is
          always open.
        </Text>
      </Column>
    </Screen>
  );
}

function openPaywall(): void {
  router.navigate('/paywall');
}

/** Opens the paywall unasked just once, and only on the server's word that there is no subscription. */
function useFirstPaywall(): void {
  const { local } = useAccount();
  const save = useSave();
  const status = useLocalValue(local, KNOWN_ENTITLEMENT)?.entitlement.status;

  useFocusEffect(
    useCallback(() => {
      if (status !== 'none' || local.get(HAS_SEEN_PAYWALL)) return;

      if (save(() => local.set(HAS_SEEN_PAYWALL, true))) openPaywall();
    }, [status, local, save]),
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  picture: { width: 200, height: 200 },
});
