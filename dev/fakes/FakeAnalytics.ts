import type { AnalyticsEvent } from '@/domain/privacy/analyticsEvent';
import type { Analytics } from '@/services/Analytics';

/** Records events in memory. */
export class FakeAnalytics implements Analytics {
  hasEndpoint = true;
  queuedEvents: AnalyticsEvent[] = [];
  readonly sentEvents: (AnalyticsEvent & { installId: string })[] = [];

  async queueEvent(event: AnalyticsEvent): Promise<void> {
    if (this.hasEndpoint) {
      this.queuedEvents.push(event);
    }
  }

  async sendQueuedEvents(installId: string): Promise<void> {
    this.sentEvents.push(...this.queuedEvents.map((event) => ({ ...event, installId })));
    this.queuedEvents = [];
  }

  async clearQueue(): Promise<void> {
    this.queuedEvents = [];
  }
}
