import type { ReactNode } from 'react';

import { Button, IconButton } from '../../../ui/button';
import type { IconName } from '../../../ui/icon';
import { Column, Row, useIsCramped } from '../../../ui/layout';

interface Props {
  onBack?: () => void;
  onSkip?: () => void;
  /** The main button. */
  children: ReactNode;
}

export function PlayerButtons({ onBack, onSkip, children }: Props): ReactNode {
  return (
    <Row gap="xs">
      {onBack && <SideButton icon="arrow-back-outline" label="Back" onPress={onBack} />}
      <Column fill>{children}</Column>
      {onSkip && <SideButton icon="play-skip-forward-outline" label="Skip" onPress={onSkip} />}
    </Row>
  );
}

function SideButton({
  icon,
  ...button
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return useIsCramped() ? (
    <IconButton icon={icon} {...button} />
  ) : (
    <Button kind="quiet" {...button} />
  );
}
