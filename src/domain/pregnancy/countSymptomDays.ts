import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';

import { getGestationalAge } from './gestation';
import type { Pregnancy } from './pregnancy';

export type SymptomDayCounts = { symptom: Symptom; dayCount: number; dayCountByWeekNumber: Map<number, number> };

/** The symptoms logged from the start of `pregnancy` to `today`, the most frequent first. */
export function countSymptomDays(
  dayLogs: readonly DayLog[],
  pregnancy: Pregnancy,
  today: LocalDate,
): SymptomDayCounts[] {
  const countsBySymptom = new Map<Symptom, SymptomDayCounts>();
  const span = { startDate: pregnancy.gestationalStartDate, endDate: today };
  for (const { date, symptoms = [] } of sliceByDateRange(dayLogs, span)) {
    const { weekNumber } = getGestationalAge(pregnancy, date);
    for (const symptom of symptoms) {
      const counts = countsBySymptom.get(symptom) ?? {
        symptom,
        dayCount: 0,
        dayCountByWeekNumber: new Map<number, number>(),
      };
      counts.dayCount += 1;
      counts.dayCountByWeekNumber.set(weekNumber, (counts.dayCountByWeekNumber.get(weekNumber) ?? 0) + 1);
      countsBySymptom.set(symptom, counts);
    }
  }
  return [...countsBySymptom.values()].sort((first, second) => second.dayCount - first.dayCount);
}
