import { addDays, type DateRange, type LocalDate } from '@/domain/dates/localDate';

/** Only `temperature` evidence may be presented as "confirmed". */
export type Ovulation = { date: LocalDate; evidence: 'temperature' | 'ovulationTest' | 'calendar' };

const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;

export function getFertileWindow(ovulationDate: LocalDate): DateRange {
  return {
    startDate: addDays(ovulationDate, -FERTILE_DAYS_BEFORE_OVULATION),
    endDate: addDays(ovulationDate, FERTILE_DAYS_AFTER_OVULATION),
  };
}
