import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, themedStyles, useColors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: a screen reader skips it, so the text beside it must carry the meaning. */
export function Icon({ name, size = 22, color = 'accent' }: Props): ReactNode {
  const colors = useColors();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a soft disc. */
export function IconBadge({ name, size = 40 }: Omit<Props, 'color'>): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSoft },
}));
