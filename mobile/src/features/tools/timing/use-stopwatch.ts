import { SECOND } from '@predictions/core';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../../shell/services';
import { useScreenAwake } from './use-screen-awake';

export interface Stopwatch {
  duration: number;
  /** As of the latest whole second, or of the pause. */
  elapsed: number;
  status: 'ready' | 'running' | 'paused' | 'finished';
  start: () => void;
  pause: () => void;
}

interface Options {
  duration: number;
  startsAtOnce?: boolean;
  onFinish?: () => void;
}

/**
 * Counts up to `duration` with the screen kept awake, and pauses when the user looks away. Each
 * tick reads the clock, so ticks that come late do not add up.
 */
export function useStopwatch({ duration, startsAtOnce, onFinish }: Options): Stopwatch {
  const { clock, haptics, lifecycle } = useServices();
  const navigation = useNavigation();
  /** While running: when it would have started, had it never been paused. */
  const [origin, setOrigin] = useState(() => (startsAtOnce ? clock.now() : null));
  const [elapsed, setElapsed] = useState(0);
  const [hasStarted, setHasStarted] = useState(startsAtOnce === true);

  function start(): void {
    setHasStarted(true);
    setOrigin(clock.now() - elapsed);
  }

  function readClock(): void {
    if (origin === null) return;

    const reading = Math.min(duration, Math.max(0, clock.now() - origin));
    setElapsed(reading);
    if (reading < duration) return;

    setOrigin(null);
    haptics.tap();
    onFinish?.();
  }

  function pause(): void {
    readClock();
    setOrigin(null);
  }

  const onTick = useEffectEvent(readClock);
  const onLookingAway = useEffectEvent(pause);

  useEffect(() => {
    if (origin === null) return;

    const untilNextSecond = (): number => SECOND - ((clock.now() - origin) % SECOND);
    let timer = setTimeout(function tick() {
      timer = setTimeout(tick, untilNextSecond());
      onTick();
    }, untilNextSecond());

    const subscriptions = [
      clock.onChange(() => onTick()),
      lifecycle.onChange((presence) => presence !== 'active' && onLookingAway()),
      navigation.addListener('blur', () => onLookingAway()),
    ];

    return () => {
      clearTimeout(timer);
      subscriptions.forEach((stopListening) => stopListening());
    };
  }, [origin, clock, lifecycle, navigation]);

  useScreenAwake(origin !== null);

  function status(): Stopwatch['status'] {
    if (origin !== null) return 'running';
    if (elapsed === duration) return 'finished';

    return hasStarted ? 'paused' : 'ready';
  }

  return { duration, elapsed, status: status(), start, pause };
}
