import type { ReactNode } from 'react';

import { IconBadge, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  icon?: IconName;
  title: string;
  message: string;
}

/** The headline and opening sentence of a screen. */
export function Intro({ icon, title, message }: Props): ReactNode {
  return (
    <Column gap="lg">
      {icon && <IconBadge name={icon} size={56} />}
      <Column gap="sm">
        <Text variant="display">{title}</Text>
        <Text color="muted">{message}</Text>
      </Column>
    </Column>
  );
}
