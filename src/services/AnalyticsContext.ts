import { createRequiredContext } from './createRequiredContext';

export type AnalyticsEvent =
  | { name: 'screen_view'; screen: 'home' | 'calendar' | 'insights' | 'settings' | 'premium' }
  | { name: 'premium_purchased' }
  | { name: 'sync_enabled' };

/** Does nothing while analytics is off. */
type RecordEvent = (event: AnalyticsEvent) => void;

export const [AnalyticsContext, useRecordEvent] = createRequiredContext<RecordEvent>('AnalyticsContext');
