import { Button } from '@predictions/mobile/src/ui/button';
import { Icon } from '@predictions/mobile/src/ui/icon';
import { GUTTER, space, themedStyles } from '@predictions/mobile/src/ui/theme';
import { type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView } from 'react-native';

import type { DevSetup } from '../dev-setup';
import { ClockControls } from './clock-controls';
import { JournalControls } from './journal-controls';
import { SubscriptionControls } from './subscription-controls';
import { UserControls } from './user-controls';

/** A small tab at the edge of the screen, and the sheet that it opens. */
export function DevMenu({ setup }: { setup: DevSetup }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={space.md}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="construct" size={12} color="background" />
      </Pressable>
      <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={close}>
        <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
          <ClockControls settings={setup.settings} />
          <JournalControls settings={setup.settings} onLoaded={close} />
          <SubscriptionControls settings={setup.settings} onSet={close} />
          <UserControls settings={setup.settings} />
          <Button label="Close dev menu" onPress={close} />
        </ScrollView>
      </Modal>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: space.sm,
    borderBottomLeftRadius: space.sm,
    backgroundColor: colors.muted,
  },
  sheet: { backgroundColor: colors.background },
  content: { gap: space.xl, paddingHorizontal: GUTTER, paddingVertical: 2 * space.xl },
}));
