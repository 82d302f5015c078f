import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useReduceMotion } from '../../../ui/use-reduce-motion';
import type { Stopwatch } from '../timing/use-stopwatch';

/**
 * The stopwatch's time on the UI thread, where it runs smoothly however busy JavaScript is. Under
 * Reduce Motion it stands still, and so does the scene that is drawn from it.
 */
export function useSceneTime({ status, elapsed, duration }: Stopwatch): SharedValue<number> {
  const time = useSharedValue(0);
  const isMoving = useReduceMotion() === false && status === 'running';

  const runToTheEnd = useEffectEvent(() => {
    time.set(elapsed);
    time.set(
      withTiming(duration, {
        duration: duration - elapsed,
        easing: Easing.linear,
        // Reanimated would go by the setting as it was when the app started.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  });

  useEffect(() => {
    if (!isMoving) return;

    runToTheEnd();

    return () => cancelAnimation(time);
  }, [isMoving, time]);

  return time;
}
