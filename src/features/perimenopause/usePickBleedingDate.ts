import { useLingui } from '@lingui/react/macro';

import type { LocalDate } from '@/domain/dates/localDate';
import { markPeriodDay } from '@/domain/dayLog/editBleeding';
import { useToday } from '@/services/TodayProvider';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { useDateTimePicker } from '@/ui/dialogs/useDateTimePicker';

/** Returns a function that asks for the last day of bleeding, on or after `minimumDate`, and logs it. */
export function usePickBleedingDate(): (minimumDate?: LocalDate) => Promise<void> {
  const { t } = useLingui();
  const today = useToday();
  const pickDateTime = useDateTimePicker();
  const updateDayLogs = useUpdateDayLogs();
  return async (minimumDate) => {
    const date = await pickDateTime(t`When did you last bleed?`, {
      mode: 'date',
      value: today,
      minimumDate,
      maximumDate: today,
    });
    if (date !== undefined) {
      await updateDayLogs([date], markPeriodDay, { undoMessage: t`Log saved` });
    }
  };
}
