import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsLockedContext, useIsLocked } from '@/services/IsLockedContext';

import { AppEmblem } from './AppEmblem';
import { useLock } from './LockContext';
import { LockLayout } from './LockLayout';
import { LockScreen } from './LockScreen';

function LockOverlay(): ReactElement {
  const isLocked = useIsLocked();
  const isFocused = useIsFocused();
  if (!isLocked || !isFocused) {
    return <LockLayout>{isFocused && <AppEmblem />}</LockLayout>;
  }
  // The lock screen's own messages may be announced.
  return (
    <IsLockedContext value={false}>
      <LockScreen />
    </IsLockedContext>
  );
}

/**
 * Wraps each route, because a native sheet is drawn above any root-level overlay. `children` first mounts while the
 * app is unlocked, and then stays mounted but hidden, so a form keeps its state.
 */
export function LockGuard({ children }: PropsWithChildren): ReactElement {
  const isLocked = useIsLocked();
  const { isCovered } = useLock();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isLocked} style={[styles.fill, isLocked && styles.hidden]}>
        {hasBeenUnlocked && children}
      </View>
      {(isLocked || isCovered) && <LockOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would discard the native views and their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
