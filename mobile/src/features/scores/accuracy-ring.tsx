import { formatPercent } from '@predictions/core';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/icon';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';

interface Props {
  /** Null until something is resolved. */
  calibration: number | null;
  size: number;
}

export function AccuracyRing({ calibration, size }: Props): ReactNode {
  if (calibration === null) {
    return (
      <Ring label="No accuracy score yet" fraction={0} size={size}>
        <Icon name="hourglass-outline" size={size / 4} color="muted" />
      </Ring>
    );
  }

  const percent = formatPercent(calibration);
  // The words are sized by the ring that must hold them, not by the phone's text size.
  const figureSize = { fontSize: size * 0.26, lineHeight: size * 0.31 };
  const captionSize = { fontSize: size * 0.12, lineHeight: size * 0.16 };

  return (
    <Ring label={`Accuracy ${percent}`} fraction={calibration} size={size}>
      <Text variant="figure" allowFontScaling={false} style={figureSize}>
        {percent}
      </Text>
      <Text color="muted" allowFontScaling={false} style={captionSize}>
        accuracy
      </Text>
    </Ring>
  );
}
