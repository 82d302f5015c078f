import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Whether Reduce Motion is on, or null for the moment before the system has answered. Reanimated's
 * own hook keeps the value that it read when the app started.
 */
export function useReduceMotion(): boolean | null {
  const [isOn, setIsOn] = useState<boolean | null>(null);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsOn);

    return () => subscription.remove();
  }, []);

  return isOn;
}
