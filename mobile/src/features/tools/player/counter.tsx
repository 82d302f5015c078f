import { type ReactNode, useState } from 'react';

import { useServices } from '../../../shell/services';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Ring } from '../../../ui/ring';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useAnnouncement } from '../../../ui/use-announcement';
import { RING_SIZE } from '../scenes/discs';

/** One large target, which can be hit while looking around the room. */
export function Counter({ count }: { count: number }): ReactNode {
  const { haptics } = useServices();
  const [noticed, setNoticed] = useState(0);
  const isDone = noticed === count;
  const progress = `${noticed} of ${count}`;

  useAnnouncement(noticed > 0 ? progress : undefined);

  function countOne(): void {
    haptics.tap();
    setNoticed(noticed + 1);
  }

  return (
    <Column gap="lg" align="center">
      <Touchable label="I noticed one" disabled={isDone} onPress={countOne}>
        <Ring label={progress} fraction={noticed / count} size={RING_SIZE}>
          {isDone ? (
            <Icon name="checkmark-outline" size={56} />
          ) : (
            <Text variant="figure">{count - noticed}</Text>
          )}
        </Ring>
      </Touchable>
      <Text color="muted" centered>
        {isDone ? 'Take a breath, then go on.' : 'Tap the circle for each one.'}
      </Text>
    </Column>
  );
}
