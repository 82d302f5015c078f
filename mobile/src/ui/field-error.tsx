import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { RevealErrorContext } from './use-error-scrolling';

/** Says what is wrong with the field above it. Without a message it draws nothing. */
export function FieldError({ message }: { message?: string }): ReactNode {
  return message === undefined ? null : <ShownError message={message} />;
}

function ShownError({ message }: { message: string }): ReactNode {
  const reveal = useContext(RevealErrorContext);
  const view = useRef<View>(null);

  useAnnouncement(message);
  useEffect(() => {
    if (view.current) return reveal?.(view.current);
  }, [reveal]);

  return (
    <View ref={view}>
      <Row gap="xs">
        <Icon name="alert-circle-outline" size={18} color="ready" />
        <Text variant="caption" color="ready" role="alert">
          {message}
        </Text>
      </Row>
    </View>
  );
}
