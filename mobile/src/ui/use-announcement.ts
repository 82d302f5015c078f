import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IsHiddenContext } from './hideable';

/** Has a screen reader speak a message when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isHidden = useContext(IsHiddenContext);

  useEffect(() => {
    if (message !== undefined && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isHidden]);
}
