import { useMemo } from 'react';

import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { planReminders } from '@/domain/reminders/planReminders';
import type { Reminder } from '@/domain/reminders/reminder';
import { useTimeZone } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { useRecords, useSettings } from '@/storage/readHooks';

/** The plan as of the last resume or full hour. Its identity changes only with its inputs. */
export function useReminderPlan(): Reminder[] {
  const history = useCycleHistory();
  const analysis = useCycleAnalysis();
  const contraceptionEvents = useRecords('contraceptionEvents');
  const appointments = useRecords('appointments');
  const kickSessions = useRecords('kickSessions');
  const settings = useSettings('reminderSettings');
  const { snooze } = useSettings('reminderState');
  const now = useNow(MILLISECONDS_PER_HOUR);
  const timeZone = useTimeZone();
  return useMemo(() => {
    const records = { history, contraceptionEvents, appointments, kickSessions };
    return planReminders({ ...records, analysis, settings, snooze, now, timeZone });
  }, [history, contraceptionEvents, appointments, kickSessions, analysis, settings, snooze, now, timeZone]);
}
