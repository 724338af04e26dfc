import type { LocalDate } from '@/domain/dates/localDate';

export function BabyDayDetails(_props: { date: LocalDate }): null {
  return null;
}
