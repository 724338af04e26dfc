import type { LocalDate } from '@/domain/dates/localDate';

export function PregnancyDayDetails(_props: { date: LocalDate }): null {
  return null;
}
