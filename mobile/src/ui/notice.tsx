import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { useAnnouncement } from './use-announcement';

interface Props {
  icon?: IconName;
  title?: string;
  message: string;
  /** "attention" is for what went wrong or is waiting. A screen reader announces it. */
  tone?: 'calm' | 'attention';
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({
  icon = 'information-circle-outline',
  title,
  message,
  tone = 'calm',
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const needsAttention = tone === 'attention';

  useAnnouncement(needsAttention ? (title ?? message) : undefined);

  return (
    <Column style={[styles.notice, styles[tone]]}>
      <Row align="flex-start">
        <Icon name={icon} color={needsAttention ? 'ready' : 'accent'} />
        <Column gap="xs" fill>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="caption" color={needsAttention ? 'text' : 'muted'}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { padding: space.lg, borderRadius: radius.card },
  calm: { backgroundColor: colors.card },
  attention: { backgroundColor: colors.readySoft },
}));
