import { formatRating, MAX_RATING } from '@predictions/core';
import type { ReactNode } from 'react';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const LABEL = 'How distressed are you right now?';
const RATINGS = Array.from({ length: MAX_RATING + 1 }, (_, rating) => rating);

interface Props {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** Not a slider, which always has a value. A second tap takes the rating back. */
export function DistressField({ value, onChange }: Props): ReactNode {
  const styles = useStyles();

  return (
    <Column gap="sm">
      <Text variant="label">{LABEL}</Text>
      <Text variant="caption" color="muted">
        Optional. 0 is calm, and 10 is as bad as it gets.
      </Text>
      <Row wrap role="radiogroup" aria-label={LABEL} style={styles.ratings}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            label={formatRating(rating)}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? null : rating)}
            style={[styles.rating, rating === value && styles.chosen]}
          >
            <Text variant="label" color={rating === value ? 'onAccent' : 'text'}>
              {rating}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  // Six thumb-sized targets just fit a row on the narrowest phone.
  ratings: { justifyContent: 'center', columnGap: 3, rowGap: space.xs },
  rating: {
    width: '15.6%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
