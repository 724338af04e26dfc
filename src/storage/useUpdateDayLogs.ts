import type { LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

import { putDayLog } from './changes';
import { useStore } from './StoreProvider';
import { useSaveChanges } from './useSaveChanges';

type UpdateDayLogs = (
  dates: readonly LocalDate[],
  updateDayLog: (dayLog: DayLog) => DayLog,
  options?: { undoMessage?: string },
) => Promise<boolean>;

/** Applies `updateDayLog` to the stored or blank log of each date, in one transaction. */
export function useUpdateDayLogs(): UpdateDayLogs {
  const store = useStore();
  const saveChanges = useSaveChanges();
  return (dates, updateDayLog, options) =>
    saveChanges(
      dates.map((date) => putDayLog(updateDayLog(store.getRecord('dayLogs', date) ?? { date }))),
      options,
    );
}
