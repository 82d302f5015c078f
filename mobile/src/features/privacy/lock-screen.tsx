import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { GUTTER, space, themedStyles } from '../../ui/theme';
import { CrisisLines } from '../help/crisis-lines';
import { GroundingSteps } from '../help/grounding-steps';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const [showsHelp, setShowsHelp] = useState(false);

  // A keyboard would type into a hidden field and suggest its words. A link can focus one late.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());

    return () => subscription.remove();
  }, []);

  // Back would otherwise move through the hidden screens.
  useEffect(() => {
    if (Platform.OS !== 'android') return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (showsHelp) setShowsHelp(false);
      else BackHandler.exitApp();
      return true;
    });

    return () => subscription.remove();
  }, [showsHelp]);

  if (showsHelp) {
    return (
      <Page
        actions={<Button kind="quiet" label="Close help" onPress={() => setShowsHelp(false)} />}
      >
        <Text variant="title">Crisis help</Text>
        <CrisisLines />
        <GroundingSteps />
      </Page>
    );
  }

  const actions = (
    <>
      <Button label="Unlock" onPress={onUnlock} />
      <Button
        kind="quiet"
        icon="help-buoy-outline"
        label="Crisis help"
        onPress={() => setShowsHelp(true)}
      />
    </>
  );

  return (
    <Page actions={actions}>
      <EmptyState
        icon="lock-closed-outline"
        title="Predictions is locked"
        message="Use your face, fingerprint or passcode."
      />
    </Page>
  );
}

function Page({ actions, children }: { actions: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <Column gap="sm" style={styles.actions}>
        {actions}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: GUTTER, paddingVertical: space.xl },
  actions: { paddingHorizontal: GUTTER, paddingVertical: space.md },
}));
