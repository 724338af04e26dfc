import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/features/recovery/ScreenErrorBoundary';
import { PausableReads } from '@/storage/PausableReads';

/** A hidden tab ignores saves. The selected tab follows them even when covered, because a sheet leaves it visible. */
export function TabFrame({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <PausableReads isPaused={!isSelected}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </PausableReads>
  );
}
