import type { ReactNode } from 'react';

import { Icon, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'create-outline', text: 'See how your worries turn out' },
  { icon: 'compass-outline', text: 'Exercises, a seven-day program' },
  { icon: 'chatbubble-outline', text: 'An AI companion to talk it through' },
  { icon: 'eye-off-outline', text: 'No ads, no tracking, no data sold' },
];

export function Benefits(): ReactNode {
  return (
    <Column gap="sm">
      {BENEFITS.map(({ icon, text }) => (
        <Row key={icon} align="flex-start">
          <Icon name={icon} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
