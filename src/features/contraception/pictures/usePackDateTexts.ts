import type { PackDay } from '@/domain/contraception/packSchedule';
import { addDays } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';

/** The formatted first days of the break and of the next pack. */
export function usePackDateTexts(packDay: PackDay): { breakDate: string; restartDate: string } {
  const { formatDate } = useFormats();
  const breakStartDate = addDays(packDay.packStartDate, packDay.activeDayCount);
  return {
    breakDate: formatDate(breakStartDate, 'long'),
    restartDate: formatDate(addDays(breakStartDate, packDay.breakDayCount), 'long'),
  };
}
