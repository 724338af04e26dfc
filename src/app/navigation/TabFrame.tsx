import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/features/recovery/ScreenErrorBoundary';
import { PausableReads } from '@/storage/PausableReads';

/** A hidden tab ignores saves. The selected tab follows them even when covered, because a sheet leaves it visible. */
export function TabFrame({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  // `useNavigationState` does not report a tab that is selected through the `screen` parameter of `Tabs`.
  const isFocused = useIsFocused();
  return (
    <PausableReads isPaused={!isSelected && !isFocused}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </PausableReads>
  );
}
