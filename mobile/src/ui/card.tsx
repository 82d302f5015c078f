import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Column } from './layout';
import { radius, type Space, space, themedStyles } from './theme';
import { Touchable } from './touchable';

export function Card({ style, ...props }: ViewProps & { gap?: Space }): ReactNode {
  const styles = useStyles();

  return <Column style={[styles.card, style]} {...props} />;
}

interface TouchableCardProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export function TouchableCard(props: TouchableCardProps): ReactNode {
  const styles = useStyles();

  return <Touchable style={[styles.card, styles.touchable]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.card },
  touchable: { gap: space.sm },
}));
