import type { AnalyticsEvent } from '@/domain/privacy/analyticsEvent';

import { createRequiredContext } from './createRequiredContext';

/** Does nothing while analytics is off. */
type RecordEvent = (event: AnalyticsEvent) => void;

export const [AnalyticsContext, useRecordEvent] = createRequiredContext<RecordEvent>('AnalyticsContext');
