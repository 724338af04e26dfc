import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import { hasBleedingOrSpotting } from '@/domain/dayLog/dayLog';
import { findLastFlowDate } from '@/domain/dayLog/findLastFlowDate';

import { getMenopauseMarker } from './getMenopauseMarker';

const UNCONFIRMED_ADVICE_DAYS = 30;

type BleedingAfterMarker = { date: LocalDate; isMarkerConfirmed: boolean };

/**
 * The latest flow entry after a confirmed marker. Without a confirmed marker, a flow entry of the last 30 days that
 * ended 365 days without one: that gap may be real even though the user never confirmed it.
 */
export function findBleedingAfterMarker(history: CycleHistory, today: LocalDate): BleedingAfterMarker | null {
  const { menopauseMarkerDate } = history.profile;
  if (menopauseMarkerDate !== undefined) {
    const date = findLastFlowDate(history.dayLogs, today);
    return date && date >= menopauseMarkerDate ? { date, isMarkerConfirmed: true } : null;
  }
  const recentRange = { startDate: addDays(today, -UNCONFIRMED_ADVICE_DAYS), endDate: today };
  const date = sliceByDateRange(history.dayLogs, recentRange).find(hasBleedingOrSpotting)?.date;
  return date && getMenopauseMarker(history, addDays(date, -1)).status === 'unconfirmed'
    ? { date, isMarkerConfirmed: false }
    : null;
}
