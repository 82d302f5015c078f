import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** Says what is wrong with the field above it. Without a message it draws nothing. */
export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);

  if (message === undefined) return null;

  return (
    <Row gap="xs">
      <Icon name="alert-circle-outline" size={18} color="ready" />
      <Text variant="caption" color="ready" role="alert">
        {message}
      </Text>
    </Row>
  );
}
