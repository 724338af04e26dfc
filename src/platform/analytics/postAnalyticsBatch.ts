import type { AnalyticsEvent } from '@/domain/privacy/analyticsEvent';

type AnalyticsBatch = { installId: string; events: AnalyticsEvent[] };

type PostResult = { status: 'accepted' | 'rejected' } | { status: 'unreachable'; cause: unknown };

/** The app's only network request. An abort through `signal` gives `unreachable`. */
export async function postAnalyticsBatch(
  endpointUrl: string,
  batch: AnalyticsBatch,
  signal: AbortSignal,
): Promise<PostResult> {
  try {
    const response = await fetch(endpointUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      // A cookie would link an install id to its replacement.
      credentials: 'omit',
      body: JSON.stringify(batch),
      signal,
    });
    return { status: response.ok ? 'accepted' : 'rejected' };
  } catch (cause) {
    return { status: 'unreachable', cause };
  }
}
