import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from './theme';

export function Divider(): ReactNode {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

const useStyles = themedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.line },
}));
