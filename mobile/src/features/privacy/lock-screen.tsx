import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { GUTTER, space, themedStyles } from '../../ui/theme';
import { CrisisLines } from '../help/crisis-lines';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const styles = useStyles();
  const [showsHelp, setShowsHelp] = useState(false);

  // An open keyboard would go on typing into the hidden field, and suggest its words.
  useEffect(() => Keyboard.dismiss(), []);

  // Android's Back would otherwise move through the hidden screens.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (showsHelp) setShowsHelp(false);
      else BackHandler.exitApp();
      return true;
    });

    return () => subscription.remove();
  }, [showsHelp]);

  return (
    <SafeAreaView aria-modal style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        {showsHelp ? (
          <>
            <Text variant="title">Crisis help</Text>
            <CrisisLines />
          </>
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title="Predictions is locked"
            message="Open it as you open this phone."
          />
        )}
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        <Button kind={showsHelp ? 'secondary' : 'primary'} label="Unlock" onPress={onUnlock} />
        <Button
          kind="quiet"
          icon={showsHelp ? 'close' : 'help-buoy-outline'}
          label={showsHelp ? 'Close help' : 'Crisis help'}
          onPress={() => setShowsHelp(!showsHelp)}
        />
      </Column>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: GUTTER, paddingVertical: space.xl },
  actions: { paddingHorizontal: GUTTER, paddingVertical: space.md },
}));
