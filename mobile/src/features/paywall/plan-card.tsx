import { PLANS } from '@predictions/core';
import type { ReactNode } from 'react';

import type { PlanOffer } from '../../device/store-offers';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { pricePhrase, termsSentence } from './wording';

interface Props {
  offer: PlanOffer;
  chosen: boolean;
  onPress: () => void;
}

export function PlanCard({ offer, chosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { name } = PLANS[offer.productId];

  return (
    <Touchable
      role="radio"
      label={`${name}. ${termsSentence(offer)}`}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      <Column gap="xs" fill>
        <Row wrap gap="sm">
          <Text variant="label">{name}</Text>
          {offer.trialLength !== null && <Tag label={`${offer.trialLength} free`} />}
        </Row>
        <Text variant="statement">{pricePhrase(offer)}</Text>
      </Column>
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={chosen ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
}));
