import type { PropsWithChildren, ReactElement } from 'react';

import { LockGuard } from '@/features/lock/LockGuard';
import { SaveFailureBanner } from '@/features/recovery/SaveFailureBanner';
import { ScreenErrorBoundary } from '@/features/recovery/ScreenErrorBoundary';
import { RouteFrameContext } from '@/ui/screen/RouteFrameContext';

/** Wraps every route, because a native sheet is drawn above anything at the root. */
export function RouteFrame({ isModal, children }: PropsWithChildren<{ isModal: boolean }>): ReactElement {
  return (
    <LockGuard>
      <RouteFrameContext value={{ isModal, banner: <SaveFailureBanner /> }}>
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      </RouteFrameContext>
    </LockGuard>
  );
}
