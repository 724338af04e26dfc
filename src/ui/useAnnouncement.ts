import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '@/services/IsLockedContext';

/** Speaks `message` through the screen reader when it appears or changes, once unlocked. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (!isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isLocked]);
}
