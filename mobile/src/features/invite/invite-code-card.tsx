import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function InviteCodeCard({ code, link }: { code: string; link: string }): ReactNode {
  const { clipboard, monitoring } = useServices();

  function copyLink(): void {
    clipboard.copy(link).then(() => showToast('Link copied'), monitoring.report);
  }

  return (
    <Card gap="sm">
      <Text variant="caption" color="muted" centered>
        Your code
      </Text>
      <Text
        variant="figure"
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-label={Array.from(code).join(' ')}
        style={styles.code}
      >
        {code}
      </Text>
      <Text variant="caption" color="muted" centered selectable>
        {link}
      </Text>
      <Button kind="quiet" icon="copy-outline" label="Copy link" onPress={copyLink} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});
