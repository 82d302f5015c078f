import { CATEGORY_LABELS, probabilityInWords, type Worry } from '@predictions/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDateFormat } from '../../shell/use-date-format';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CATEGORY_ICONS } from './categories';
import { worryText } from './worry-text';

// Past this length, large words would push what to do next off the screen.
const LONG_TEXT = 140;

/** A worry's locked prediction: its words, probability and deadline. */
export function PredictionCard({ worry }: { worry: Worry }): ReactNode {
  const formatDate = useDateFormat('date');
  const formatTime = useDateFormat('dayAndTime');
  const text = worryText(worry);

  return (
    <Card>
      <Row wrap spread gap="sm">
        <Row gap="sm">
          <Icon name={CATEGORY_ICONS[worry.category]} size={17} />
          <Text variant="tag" color="accent">
            {CATEGORY_LABELS[worry.category]}
          </Text>
        </Row>
        <Row gap="xs">
          <Icon name="lock-closed-outline" size={14} color="muted" />
          <Text variant="caption" color="muted">
            Locked {formatDate(worry.createdAt)}
          </Text>
        </Row>
      </Row>
      <Text
        variant="statement"
        color={worry.words ? 'text' : 'muted'}
        style={text.length > LONG_TEXT && styles.long}
      >
        {text}
      </Text>
      <Divider />
      <Row gap="lg" accessible>
        <Text variant="figure">{worry.probability}%</Text>
        <Column gap="none" fill>
          <Text variant="caption">{probabilityInWords(worry.probability)}</Text>
          <Text variant="caption" color="muted">
            by {formatTime(worry.deadline)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ long: { fontSize: 16, lineHeight: 23 } });
