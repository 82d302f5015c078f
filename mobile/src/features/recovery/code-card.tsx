import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function CodeCard({ code, copyLabel }: { code: string; copyLabel: string }): ReactNode {
  const { clipboard } = useServices();
  const groups = code.split('-');
  // A screen reader would try to say each group as a word.
  const spelledOut = groups.map((group) => Array.from(group).join(' ')).join(', ');

  function copy(): void {
    clipboard.copy(code).then(
      () => showToast('Copied. Paste it somewhere safe.'),
      () => showToast("This phone couldn't copy it. Write it down instead."),
    );
  }

  return (
    <Card gap="lg">
      <Text centered aria-label={spelledOut} style={styles.code}>
        {groups.join(' ')}
      </Text>
      <Button kind="secondary" icon="copy-outline" label={copyLabel} onPress={copy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    // Wide enough for three groups, so that the code makes two even lines.
    maxWidth: 250,
    alignSelf: 'center',
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 24,
    lineHeight: 38,
  },
});
