import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface Props {
  label: string;
  tone?: 'accent' | 'ready' | 'muted';
}

export function Tag({ label, tone = 'accent' }: Props): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.tag, styles[tone]]}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  accent: { backgroundColor: colors.accentSoft },
  ready: { backgroundColor: colors.readySoft },
  muted: { backgroundColor: colors.background },
}));
