import type { AnalyticsEvent } from '@/domain/privacy/analyticsEvent';

/** A persistent queue of events. The caller checks the user's consent. */
export interface Analytics {
  /** False when the build has no endpoint. Nothing is queued then. */
  readonly hasEndpoint: boolean;
  queueEvent(event: AnalyticsEvent): Promise<void>;
  /** Resolves also when the endpoint is unreachable. Events that it did not accept stay queued. */
  sendQueuedEvents(installId: string): Promise<void>;
  /** Also aborts a request in progress. */
  clearQueue(): Promise<void>;
}
