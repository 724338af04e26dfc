import { getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';

/** The dates that a picker offers for an entry: from the birth until today. */
export function useEntryDateLimits(babyId: string): { minimumDate: LocalDate | undefined; maximumDate: LocalDate } {
  const today = useToday();
  const baby = useRecord('babies', babyId);
  return { minimumDate: baby && getEarlierDate(baby.birthDate, today), maximumDate: today };
}
