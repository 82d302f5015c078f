import { formatRating } from '@predictions/core';
import type { ReactNode } from 'react';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const LABEL = 'How distressed are you right now?';
// Six thumb-sized targets just fit a row on the narrowest phone.
const ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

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
      <Column gap="xs" role="radiogroup" aria-label={LABEL}>
        {ROWS.map((ratings) => (
          <Row key={ratings[0]} gap="xs" style={styles.row}>
            {ratings.map((rating) => (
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
        ))}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { justifyContent: 'center' },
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
