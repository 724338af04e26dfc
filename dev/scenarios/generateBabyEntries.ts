import type { Baby, Diaper, Feed, GrowthIndicator, GrowthMeasurement, Sleep } from '@/domain/baby/baby';
import { type Instant, MILLISECONDS_PER_MINUTE, toInstant, toLocalTime } from '@/domain/dates/instant';
import { addDays, type LocalDate, MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { getValueAtZScore } from '@/domain/growth/buildPercentileCurves';
import { getLmsParameters } from '@/domain/growth/getLmsParameters';

import { createBaby } from './createBaby';
import { createSeededRandom } from './createSeededRandom';
import type { SampleData } from './scenario';

const MEASUREMENT_AGES_DAYS = [0, 5, 14, 28, 42, 61, 91, 122, 183, 244, 305, 360];
const MAXIMUM_FEED_MILLISECONDS = 35 * MILLISECONDS_PER_MINUTE;

type BabyEntries = { feeds: Feed[]; diapers: Diaper[]; sleeps: Sleep[]; growthMeasurements: GrowthMeasurement[] };
type BabyEntryOptions = { baby: Baby; endsAt: Instant; timeZone: string; seed?: number };

function generateDuration(minimumMinutes: number, maximumMinutes: number, getRandom: () => number): number {
  return Math.round(minimumMinutes + getRandom() * (maximumMinutes - minimumMinutes)) * MILLISECONDS_PER_MINUTE;
}

function generateFeed(babyId: string, startedAt: Instant, getRandom: () => number): Feed {
  const entry = { id: `${babyId}-feed-${startedAt}`, babyId, startedAt };
  if (getRandom() < 0.2) {
    return { ...entry, type: 'bottle', volumeMilliliters: 80 + 10 * Math.floor(getRandom() * 5), milkType: 'formula' };
  }
  const leftMilliseconds = generateDuration(5, 15, getRandom);
  const rightMilliseconds = generateDuration(5, 15, getRandom);
  const endedAt = startedAt + leftMilliseconds + rightMilliseconds;
  const lastSide = getRandom() < 0.5 ? 'left' : 'right';
  return { ...entry, type: 'breast', endedAt, leftMilliseconds, rightMilliseconds, lastSide };
}

function generateMeasurement(baby: Baby, ageDays: number, getRandom: () => number): GrowthMeasurement {
  function generateValue(indicator: GrowthIndicator): number | undefined {
    const parameters = getLmsParameters(indicator, baby.sex ?? 'female', ageDays);
    return parameters ? 5 * Math.round(getValueAtZScore(parameters, getRandom() * 0.3) / 5) : undefined;
  }
  return {
    id: `${baby.id}-growth-${ageDays}`,
    babyId: baby.id,
    date: addDays(baby.birthDate, ageDays),
    weightGrams: generateValue('weightGrams'),
    lengthMillimeters: generateValue('lengthMillimeters'),
    headCircumferenceMillimeters: generateValue('headCircumferenceMillimeters'),
  };
}

/** Repeats a feed, a diaper and a sleep from the birth of `baby` until `endsAt`. Every entry is finished. */
export function generateBabyEntries({ baby, endsAt, timeZone, seed = 1 }: BabyEntryOptions): BabyEntries {
  const getRandom = createSeededRandom(seed);
  const babyId = baby.id;
  const bornAt = toInstant(baby.birthDate, '06:00', timeZone);
  const agesDays = MEASUREMENT_AGES_DAYS.filter((ageDays) => bornAt + ageDays * MILLISECONDS_PER_DAY <= endsAt);
  const growthMeasurements = agesDays.map((ageDays) => generateMeasurement(baby, ageDays, getRandom));
  const entries: BabyEntries = { feeds: [], diapers: [], sleeps: [], growthMeasurements };

  let fedAt = bornAt;
  while (fedAt + MAXIMUM_FEED_MILLISECONDS <= endsAt) {
    entries.feeds.push(generateFeed(babyId, fedAt, getRandom));

    const changedAt = fedAt + MAXIMUM_FEED_MILLISECONDS;
    const soiledType = getRandom() < 0.5 ? 'dirty' : 'both';
    const type = getRandom() < 0.6 ? 'wet' : soiledType;
    entries.diapers.push({ id: `${babyId}-diaper-${changedAt}`, babyId, changedAt, type });

    const time = toLocalTime(fedAt, timeZone);
    const isNight = time >= '20:00' || time < '04:00';
    const startedAt = changedAt + (isNight ? generateDuration(10, 25, getRandom) : generateDuration(30, 60, getRandom));
    const endedAt =
      startedAt + (isNight ? generateDuration(170, 260, getRandom) : generateDuration(65, 135, getRandom));
    if (startedAt < endsAt) {
      entries.sleeps.push({
        id: `${babyId}-sleep-${startedAt}`,
        babyId,
        startedAt,
        endedAt: Math.min(endedAt, endsAt),
      });
    }
    fedAt = endedAt + generateDuration(18, 30, getRandom);
  }
  return entries;
}

/** One baby born 365 days before `today`, with about 7,000 entries. It leaves `profile.mode` unset. */
export function generateBabyYear(options: { today: LocalDate; timeZone: string; seed?: number }): SampleData {
  const { today, timeZone, seed } = options;
  const baby = createBaby(today, 365);
  const endsAt = toInstant(today, '09:00', timeZone);
  return { babies: [baby], ...generateBabyEntries({ baby, endsAt, timeZone, seed }) };
}
