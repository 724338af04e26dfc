import type { CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { listBirthDates } from '@/domain/cycle/listInterruptions';

import type { Baby } from './baby';

export function isOnlyRecordOfLatestBirth(baby: Baby, history: CycleHistory): boolean {
  const otherBabies = history.babies.filter(({ id }) => id !== baby.id);
  return listBirthDates({ ...history, babies: otherBabies }).every((date) => date < baby.birthDate);
}
