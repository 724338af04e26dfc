import { type Instant, MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND, toInstant } from '@/domain/dates/instant';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import type { Symptom } from '@/domain/dayLog/symptoms';
import { TARGET_KICK_COUNT } from '@/domain/pregnancy/kickSession';
import type { Contraction, KickSession, Pregnancy } from '@/domain/pregnancy/pregnancy';

import { createSeededRandom } from './createSeededRandom';
import { REGULAR_CYCLE_LENGTHS } from './cycleScenarios';
import { generateDayLogs } from './generateDayLogs';
import { getSamplePhoto } from './getSamplePhoto';
import type { SampleData, Scenario, ScenarioContext } from './scenario';

const PREGNANCY_ID = 'pregnancy';
// Ofcom reserves this range for fiction.
const PHONE_NUMBER = '020 7946 0123';
const KICK_SESSION_MINUTES = [18, 24, 15, 21, 32, 19, 14, 22];
const PHOTO_GESTATIONAL_DAYS = [66, 94, 119, 141, 162];
const APPOINTMENTS = [
  { gestationalDay: 86, title: 'Dating scan', time: '14:15', note: 'Due date confirmed.' },
  { gestationalDay: 142, title: 'Detailed scan', time: '09:00' },
  {
    gestationalDay: 167,
    title: 'Midwife',
    time: '10:30',
    note: 'Ask about leg cramps and the whooping cough vaccine.',
  },
  { gestationalDay: 184, title: 'Blood test', time: '08:00' },
];
const SYMPTOM_SPANS: { symptom: Symptom; firstDay: number; lastDay: number }[] = [
  { symptom: 'nausea', firstDay: 36, lastDay: 100 },
  { symptom: 'fatigue', firstDay: 28, lastDay: 112 },
  { symptom: 'backache', firstDay: 126, lastDay: 290 },
  { symptom: 'heartburn', firstDay: 150, lastDay: 290 },
];

function generatePregnancyLogs(startDate: LocalDate, gestationalDay: number): DayLog[] {
  const getRandom = createSeededRandom(1);
  const periodLogs = generateDayLogs({
    today: addDays(startDate, 4),
    cycleLengths: REGULAR_CYCLE_LENGTHS,
    cycleDay: 5,
    detail: 'flow',
  });
  const symptomLogs = Array.from({ length: gestationalDay }, (_, day) => ({
    date: addDays(startDate, day),
    symptoms: SYMPTOM_SPANS.filter(
      ({ firstDay, lastDay }) => day >= firstDay && day <= lastDay && getRandom() < 0.6,
    ).map(({ symptom }) => symptom),
  }));
  return [...periodLogs, ...symptomLogs.filter(({ symptoms }) => symptoms.length > 0)];
}

export function buildKickSession(
  startedAt: Instant,
  durationMinutes: number,
  kickCount = TARGET_KICK_COUNT,
): KickSession {
  const kickInstants = Array.from({ length: kickCount }, (_, index) =>
    Math.round(startedAt + ((index + 1) / kickCount) * durationMinutes * MILLISECONDS_PER_MINUTE),
  );
  return { id: `kicks-${startedAt}`, pregnancyId: PREGNANCY_ID, startedAt, kickInstants };
}

/** The next one would start at `now`. Each lasts 60 to 80 seconds. */
export function generateContractions(now: Instant, contractionCount: number, intervalMinutes: number): Contraction[] {
  const getRandom = createSeededRandom(1);
  return Array.from({ length: contractionCount }, (_, index) => {
    const startedAt = Math.round(
      now - ((contractionCount - index) * intervalMinutes - getRandom() / 2) * MILLISECONDS_PER_MINUTE,
    );
    const endedAt = startedAt + Math.round(60 + getRandom() * 20) * MILLISECONDS_PER_SECOND;
    return { id: `contraction-${index}`, pregnancyId: PREGNANCY_ID, startedAt, endedAt };
  });
}

/** A pregnancy at `gestationalDay` with no entries of its own. */
function buildPregnancyData(
  { today }: ScenarioContext,
  gestationalDay: number,
  fields?: Partial<Pregnancy>,
): SampleData {
  const gestationalStartDate = addDays(today, -gestationalDay);
  return {
    profile: { mode: fields?.endDate ? 'cycle' : 'pregnancy' },
    reminderState: { hasSeenIntroduction: true },
    pregnancies: [{ id: PREGNANCY_ID, gestationalStartDate, babyCount: 1, ...fields }],
    dayLogs: generatePregnancyLogs(gestationalStartDate, gestationalDay),
  };
}

function buildDetailedData(context: ScenarioContext, gestationalDay: number, fields?: Partial<Pregnancy>): SampleData {
  const { today, timeZone } = context;
  const startDate = addDays(today, -gestationalDay);
  const bumpPhotos = PHOTO_GESTATIONAL_DAYS.map((day, index) => ({
    id: `photo-${index}`,
    pregnancyId: PREGNANCY_ID,
    date: addDays(startDate, day),
  }));
  return {
    ...buildPregnancyData(context, gestationalDay, { phoneNumber: PHONE_NUMBER, ...fields }),
    bumpPhotos,
    photos: bumpPhotos.map(({ id }, index) => ({ id, ...getSamplePhoto(index) })),
    kickSessions: KICK_SESSION_MINUTES.map((minutes, index) =>
      buildKickSession(toInstant(addDays(fields?.endDate ?? today, -index - 1), '20:30', timeZone), minutes),
    ),
    appointments: APPOINTMENTS.map(({ gestationalDay: day, time, ...texts }, index) => ({
      id: `appointment-${index}`,
      pregnancyId: PREGNANCY_ID,
      startsAt: toInstant(addDays(startDate, day), time, timeZone),
      reminderLeadMinutes: 120,
      ...texts,
    })),
  };
}

export const PREGNANCY_SCENARIOS: Record<string, Scenario> = {
  pregnancy: (context) => buildDetailedData(context, 165),
  'pregnancy-no-dates': () => ({ profile: { mode: 'pregnancy' } }),
  'pregnancy-early': (context) => buildPregnancyData(context, 58),
  'pregnancy-twins': (context) => buildPregnancyData(context, 214, { babyCount: 2 }),
  'pregnancy-bleeding': (context) => ({
    ...buildPregnancyData(context, 80),
    dayLogs: [{ date: context.today, flow: 'spotting' }],
  }),
  'pregnancy-few-kicks': (context) => ({
    ...buildDetailedData(context, 220),
    kickSessions: [buildKickSession(context.now - 125 * MILLISECONDS_PER_MINUTE, 90, 6)],
  }),
  'pregnancy-preterm': (context) => ({
    ...buildDetailedData(context, 231),
    contractions: generateContractions(context.now, 4, 8),
  }),
  'pregnancy-term': (context) => ({
    ...buildDetailedData(context, 275),
    contractions: generateContractions(context.now, 8, 6.5),
  }),
  'pregnancy-labor': (context) => ({
    ...buildDetailedData(context, 284),
    contractions: generateContractions(context.now, 16, 4.5),
  }),
  'pregnancy-post-term': (context) => buildPregnancyData(context, 297),
  'pregnancy-loss': (context) => buildPregnancyData(context, 66, { endDate: addDays(context.today, -10) }),
  'pregnancy-past': (context) =>
    buildDetailedData(context, 500, { endDate: addDays(context.today, -222), hasEndedInBirth: true }),
  'pregnancy-history': (context) => {
    const { today } = context;
    const data = buildDetailedData(context, 900, { endDate: addDays(today, -622), hasEndedInBirth: true });
    const laterPregnancies = [
      {
        id: 'hidden',
        gestationalStartDate: addDays(today, -330),
        endDate: addDays(today, -262),
        babyCount: 1,
        isHidden: true,
      },
      { id: 'ongoing', gestationalStartDate: addDays(today, -130), babyCount: 1 },
    ];
    return { ...data, profile: { mode: 'pregnancy' }, pregnancies: [...(data.pregnancies ?? []), ...laterPregnancies] };
  },
};
