import { DAY, HOUR } from '@predictions/core';
import { useDateFormat } from '@predictions/mobile/src/shell/use-date-format';
import { useNow } from '@predictions/mobile/src/shell/use-time';
import { Button } from '@predictions/mobile/src/ui/button';
import { Row } from '@predictions/mobile/src/ui/layout';
import { Section } from '@predictions/mobile/src/ui/section';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import type { DevSettings } from '../dev-settings';

const JUMPS = { '+1 hour': HOUR, '+1 day': DAY, '+2 days': 2 * DAY, '+1 week': 7 * DAY };

export function ClockControls({ settings }: { settings: StoreApi<DevSettings> }): ReactNode {
  const now = useNow();
  const formatTime = useDateFormat('dayAndTime');

  function jump(by: number): void {
    settings.setState(({ clockOffset }) => ({ clockOffset: clockOffset + by }));
  }

  return (
    <Section title="Clock" detail={`It is ${formatTime(now)}, here and on the dev server.`}>
      <Row wrap gap="sm">
        {Object.entries(JUMPS).map(([label, by]) => (
          <Button key={label} kind="secondary" label={label} onPress={() => jump(by)} />
        ))}
      </Row>
    </Section>
  );
}
