import type { Baby } from '@/domain/baby/baby';
import { addDays, type LocalDate } from '@/domain/dates/localDate';

export function createBaby(today: LocalDate, ageDays: number): Baby {
  return { id: 'baby-a', name: 'Baby A', birthDate: addDays(today, -ageDays), sex: 'female' };
}
