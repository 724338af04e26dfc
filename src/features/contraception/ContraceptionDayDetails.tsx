import type { LocalDate } from '@/domain/dates/localDate';

export function ContraceptionDayDetails(_props: { date: LocalDate }): null {
  return null;
}
