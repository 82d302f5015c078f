import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PlanOffer } from '../../device/store-offers';
import { useServices } from '../../shell/services';
import { useOpenLink } from '../../shell/use-open-link';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Benefits } from './benefits';
import { LockReason } from './lock-reason';
import { PlanList } from './plan-list';
import { useOffers } from './use-offers';
import { usePurchase } from './use-purchase';
import { termsSentence } from './wording';

export function Paywall(): ReactNode {
  const { config } = useServices();
  const openLink = useOpenLink();
  const { offers, retry } = useOffers();
  const { busyWith, isPending, buy, restore } = usePurchase();
  const [picked, setPicked] = useState<PlanOffer>();
  const chosen = picked ?? offers?.[0];

  const footer = chosen && (
    <>
      <Text variant="caption" centered>
        {termsSentence(chosen)}
      </Text>
      <Button
        label={chosen.trialLength === null ? 'Subscribe' : 'Start free trial'}
        busy={busyWith === 'buy'}
        disabled={busyWith === 'restore'}
        onPress={() => buy(chosen)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      {isPending ? <PendingNotice /> : <LockReason />}
      <Column gap="lg">
        <Text variant="display">Keep testing your fears</Text>
        <Benefits />
      </Column>
      <Column gap="sm">
        <PlanList offers={offers} chosen={chosen} onChoose={setPicked} onRetry={retry} />
        <Row wrap gap="none" style={styles.links}>
          <Button
            kind="quiet"
            label="Restore"
            busy={busyWith === 'restore'}
            disabled={busyWith === 'buy'}
            onPress={restore}
          />
          <Button kind="quiet" label="Terms" onPress={() => openLink(config.termsUrl)} />
          <Button kind="quiet" label="Privacy" onPress={() => openLink(config.privacyUrl)} />
        </Row>
      </Column>
    </Screen>
  );
}

function PendingNotice(): ReactNode {
  return (
    <Notice
      icon="time-outline"
      title="Your purchase is pending"
      message="There's no need to buy again or to wait here."
    />
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
