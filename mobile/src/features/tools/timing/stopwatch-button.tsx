import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import type { Stopwatch } from './use-stopwatch';

export function StopwatchButton({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const { status, start, pause } = stopwatch;

  if (status === 'running') {
    return <Button kind="secondary" icon="pause-outline" label="Pause" onPress={pause} />;
  }

  return (
    <Button icon="play-outline" label={status === 'paused' ? 'Resume' : 'Start'} onPress={start} />
  );
}
