import type { Baby } from '@/domain/baby/baby';
import { toggleSide } from '@/domain/baby/feedTimer';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';

import { createBaby } from './createBaby';
import { generateBabyEntries, generateBabyYear } from './generateBabyEntries';
import type { SampleData, Scenario, ScenarioContext } from './scenario';

const POSTPARTUM_PROFILE = { mode: 'postpartum' } as const;

function createDayLogs(startDate: LocalDate, dayCount: number, fields: Partial<DayLog>): DayLog[] {
  return Array.from({ length: dayCount }, (_, index) => ({ ...fields, date: addDays(startDate, index) }));
}

function createBabyData({ now, timeZone }: ScenarioContext, baby: Baby): SampleData {
  const endsAt = now - 25 * MILLISECONDS_PER_MINUTE;
  return { profile: POSTPARTUM_PROFILE, babies: [baby], ...generateBabyEntries({ baby, endsAt, timeZone }) };
}

/** The first baby is feeding and the second is asleep. */
function createTwinData({ today, now, timeZone }: ScenarioContext): SampleData {
  const firstBaby = createBaby(today, 20);
  const babies = [firstBaby, { ...firstBaby, id: 'baby-b', name: 'Baby B', sex: undefined }];
  const asleepAt = now - 40 * MILLISECONDS_PER_MINUTE;
  const fedAt = now - 7.2 * MILLISECONDS_PER_MINUTE;
  const entries = babies.map((baby, seed) => generateBabyEntries({ baby, endsAt: asleepAt, timeZone, seed }));
  const runningFeed = toggleSide(
    { id: 'running-feed', babyId: 'baby-a', type: 'breast', startedAt: fedAt },
    'left',
    fedAt,
  );
  return {
    profile: POSTPARTUM_PROFILE,
    babies,
    feeds: [...entries.flatMap(({ feeds }) => feeds), runningFeed],
    diapers: entries.flatMap(({ diapers }) => diapers),
    sleeps: [
      ...entries.flatMap(({ sleeps }) => sleeps),
      { id: 'ongoing-sleep', babyId: 'baby-b', startedAt: asleepAt },
    ],
    growthMeasurements: entries.flatMap(({ growthMeasurements }) => growthMeasurements),
  };
}

export const BABY_SCENARIOS: Record<string, Scenario> = {
  'baby-newborn': ({ today }) => ({ profile: POSTPARTUM_PROFILE, babies: [createBaby(today, 1)] }),
  'baby-six-weeks': (context) => createBabyData(context, createBaby(context.today, 44)),
  'baby-us-units': (context) => ({
    ...createBabyData(context, createBaby(context.today, 130)),
    profile: {
      ...POSTPARTUM_PROFILE,
      volumeUnit: 'fluidOunce',
      weightUnit: 'pound',
      lengthUnit: 'inch',
      hourCycle: 'h12',
    },
  }),
  'baby-twins': createTwinData,
  'baby-year': (context) => ({ profile: POSTPARTUM_PROFILE, ...generateBabyYear(context) }),
  'postpartum-no-date': () => ({ profile: POSTPARTUM_PROFILE }),
  'postpartum-recovery': ({ today }) => ({
    profile: { ...POSTPARTUM_PROFILE, reportedBirthDate: addDays(today, -17) },
    dayLogs: createDayLogs(addDays(today, -6), 7, { flow: 'light', mood: 'sad' }),
  }),
  'postpartum-bleeding': ({ today }) => ({
    profile: { ...POSTPARTUM_PROFILE, reportedBirthDate: addDays(today, -80) },
    dayLogs: createDayLogs(addDays(today, -5), 4, { flow: 'medium' }),
  }),
  'postpartum-period': ({ today }) => ({
    profile: { ...POSTPARTUM_PROFILE, reportedBirthDate: addDays(today, -150) },
    dayLogs: [
      { date: addDays(today, -16), flow: 'medium', periodOverride: 'newPeriod' },
      ...createDayLogs(addDays(today, -15), 4, { flow: 'medium' }),
    ],
  }),
};
