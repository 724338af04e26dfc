import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import type { AnalyticsEvent } from '@/domain/privacy/analyticsEvent';
import { AnalyticsContext } from '@/services/AnalyticsContext';
import { useServices } from '@/services/ServicesContext';
import { useSettings } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';

/** With consent, sends the queue at launch and when the app enters the background. Without it, clears the queue. */
export function AnalyticsProvider({ children }: PropsWithChildren): ReactElement {
  const { analytics, appLifecycle } = useServices();
  const store = useStore();
  const { isEnabled, installId } = useSettings('analyticsSettings');

  useEffect(() => {
    if (!isEnabled || installId === undefined) {
      void analytics.clearQueue();
      return undefined;
    }
    void analytics.sendQueuedEvents(installId);
    return appLifecycle.addListener((state) => {
      if (state === 'background') {
        void analytics.sendQueuedEvents(installId);
      }
    });
  }, [analytics, appLifecycle, isEnabled, installId]);

  function recordEvent(event: AnalyticsEvent): void {
    if (store.getSettings('analyticsSettings').isEnabled) {
      void analytics.queueEvent(event);
    }
  }

  return <AnalyticsContext value={recordEvent}>{children}</AnalyticsContext>;
}
