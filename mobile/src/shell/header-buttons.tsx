import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { space } from '../ui/theme';
import { Touchable } from '../ui/touchable';

// A header keeps its height at every text size.
const MAX_HEADER_SCALE = 1.2;

export function HelpButton(): ReactNode {
  return (
    <Touchable label="Crisis help" onPress={() => router.navigate('/help')} style={styles.help}>
      <Icon name="help-buoy-outline" size={20} />
      <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_HEADER_SCALE}>
        Help
      </Text>
    </Touchable>
  );
}

export function HelpAndSettingsButtons(): ReactNode {
  return (
    <Row gap="xs">
      <HelpButton />
      <IconButton
        label="Settings"
        icon="settings-outline"
        onPress={() => router.navigate('/settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  help: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.md },
});
