import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { markNewPeriod } from '@/domain/dayLog/editBleeding';

import { REGULAR_CYCLE_LENGTHS } from './cycleScenarios';
import { generateDayLogs } from './generateDayLogs';
import type { Scenario } from './scenario';

/** A 9-day period, and spotting and severe pain in each of the two cycles before it. */
function generateConcerningLogs(today: LocalDate): DayLog[] {
  const fieldsByDaysAgo: [number, Partial<DayLog>][] = [
    [3, { flow: 'light' }],
    [4, { flow: 'light' }],
    [5, { flow: 'light' }],
    [6, { flow: 'light' }],
    [25, { flow: 'spotting' }],
    [37, { flow: 'heavy' }],
    [39, { flow: 'heavy', pain: 8 }],
    [53, { flow: 'spotting' }],
    [67, { pain: 7 }],
  ];
  const fieldsByDate = new Map(fieldsByDaysAgo.map(([daysAgo, fields]) => [addDays(today, -daysAgo), fields]));
  return generateDayLogs({ today, cycleLengths: [29, 28, 28], cycleDay: 12, detail: 'charting' }).map((dayLog) => ({
    ...dayLog,
    ...fieldsByDate.get(dayLog.date),
  }));
}

export const INSIGHTS_SCENARIOS: Record<string, Scenario> = {
  'near-pattern': ({ today }) => ({
    dayLogs: generateDayLogs({ today, cycleLengths: REGULAR_CYCLE_LENGTHS, cycleDay: 25 }),
  }),
  'first-cycle': ({ today }) => ({ dayLogs: generateDayLogs({ today, cycleLengths: [], cycleDay: 8 }) }),
  'health-notices': ({ today }) => ({ dayLogs: generateConcerningLogs(today) }),
  'interrupted-history': ({ today }) => ({
    dayLogs: generateDayLogs({ today, cycleLengths: [29, 12, 27, 110, 33, 28], cycleDay: 10, detail: 'flow' }).map(
      (dayLog) => (dayLog.date === addDays(today, -70) ? markNewPeriod(dayLog) : dayLog),
    ),
    cycleAnnotations: [{ date: addDays(today, -70), inclusion: 'excluded' }],
    pregnancies: [
      {
        id: 'ended-pregnancy',
        gestationalStartDate: addDays(today, -180),
        endDate: addDays(today, -110),
        babyCount: 1,
        isHidden: true,
      },
    ],
  }),
};
