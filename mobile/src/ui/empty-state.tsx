import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconBadge, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { space, useColors } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <Column gap="lg" style={styles.centered}>
      <Column align="center">
        <IconBadge name={icon} size={56} />
        <Text variant="title" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function Loading({ message }: { message: string }): ReactNode {
  const colors = useColors();

  return (
    <Column accessible aria-busy style={styles.centered}>
      <ActivityIndicator color={colors.accent} />
      <Text color="muted" centered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
