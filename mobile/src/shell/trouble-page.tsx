import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CrisisLines } from '../features/help/crisis-lines';
import { Button } from '../ui/button';
import { Intro } from '../ui/intro';
import { GUTTER, space, themedStyles } from '../ui/theme';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs neither the router nor the journal, since either may be what failed. */
export function TroublePage({ title, message, onRetry }: Props): ReactNode {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Intro icon="leaf-outline" title={title} message={message} />
        <Button label="Try again" onPress={onRetry} />
        <CrisisLines />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { gap: space.xl, paddingHorizontal: GUTTER, paddingVertical: space.xxl },
}));
