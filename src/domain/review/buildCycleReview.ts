import { countOccurrences, type Occurrence } from '@/domain/collections/countOccurrences';
import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import type { LocalDate } from '@/domain/dates/localDate';
import { countMedications } from '@/domain/dayLog/countMedications';
import type { DayLog, Flow } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';
import { type CycleDays, findDistinctPeak, findPeak, listCycleDays, type Peak } from '@/domain/insights/cycleDays';

import { listNotablePoints, type NotablePoint } from './listNotablePoints';

const FREQUENT_SYMPTOM_COUNT = 5;
const FLOW_LEVELS: Partial<Record<Flow, number>> = { light: 1, medium: 2, heavy: 3 };

export type ReviewTopic = 'pain' | 'medication' | 'energy' | 'symptoms';

/** The Premium part of a review. Each `count` is a number of days. */
type CycleReview = {
  heaviestCycleDay: number | null;
  highestPain: Peak | null;
  medications: Occurrence<string>[];
  energyLevels: (number | null)[];
  frequentSymptoms: Occurrence<Symptom>[];
  notablePoints: NotablePoint[];
  loggedDayCount: number;
};

type ReviewInput = { cycle: Cycle; cycles: readonly Cycle[]; dayLogs: readonly DayLog[]; today: LocalDate };

function findHeaviestCycleDay(periodDays: CycleDays): number | null {
  return findDistinctPeak(periodDays.map((day) => FLOW_LEVELS[day?.flow ?? 'none'] ?? null))?.cycleDay ?? null;
}

export function buildCycleReview({ cycle, cycles, dayLogs, today }: ReviewInput): CycleReview {
  const days = listCycleDays(dayLogs, { startDate: cycle.startDate, endDate: cycle.endDate ?? today });
  const cycleDayLogs = days.filter((day) => day !== null);
  const symptoms = cycleDayLogs.flatMap((dayLog) => dayLog.symptoms ?? []);
  return {
    heaviestCycleDay: findHeaviestCycleDay(days.slice(0, cycle.period.lengthDays ?? 0)),
    highestPain: findPeak(days.map((day) => day?.pain ?? null)),
    medications: countMedications(cycleDayLogs),
    energyLevels: days.map((day) => day?.energy ?? null),
    frequentSymptoms: countOccurrences(symptoms).slice(0, FREQUENT_SYMPTOM_COUNT),
    notablePoints: listNotablePoints({ cycle, cycles, cycleDayLogs, today }),
    loggedDayCount: cycleDayLogs.length,
  };
}

export function listUnloggedTopics(review: CycleReview): ReviewTopic[] {
  const topics: ReviewTopic[] = [];
  if (review.highestPain === null) topics.push('pain');
  if (review.medications.length === 0) topics.push('medication');
  if (review.energyLevels.every((level) => level === null)) topics.push('energy');
  if (review.frequentSymptoms.length === 0) topics.push('symptoms');
  return topics;
}
