import type { Baby, CareEntries, Feed, GrowthMeasurement, Sleep } from '@/domain/baby/baby';
import { getBreastMilliseconds } from '@/domain/baby/feedTimer';
import { type Instant, MILLISECONDS_PER_MINUTE, toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { MILLIMETERS_PER_CENTIMETER } from '@/domain/units/measures';

const COLUMN_NAMES = [
  'date',
  'time',
  'baby',
  'entry',
  'type',
  'duration_minutes',
  'left_minutes',
  'right_minutes',
  'volume_ml',
  'milk',
  'weight_g',
  'length_cm',
  'head_cm',
  'note',
] as const;

export type BabyLogs = CareEntries & { babies: readonly Baby[]; growthMeasurements: readonly GrowthMeasurement[] };

type Cells = Partial<Record<(typeof COLUMN_NAMES)[number], string | number>>;

function toMinutes(milliseconds: number | undefined): number | undefined {
  return milliseconds === undefined ? undefined : Number((milliseconds / MILLISECONDS_PER_MINUTE).toFixed(1));
}

function toCentimeters(millimeters: number | undefined): number | undefined {
  return millimeters === undefined ? undefined : millimeters / MILLIMETERS_PER_CENTIMETER;
}

/** The duration excludes pauses, and is blank for an unfinished feed. */
function getFeedCells(feed: Feed): Cells {
  const { type, endedAt, leftMilliseconds, rightMilliseconds, volumeMilliliters, milkType } = feed;
  return {
    entry: 'feed',
    type,
    duration_minutes: endedAt === undefined ? undefined : toMinutes(getBreastMilliseconds(feed)),
    left_minutes: toMinutes(leftMilliseconds),
    right_minutes: toMinutes(rightMilliseconds),
    volume_ml: volumeMilliliters,
    milk: milkType,
  };
}

function getSleepCells({ startedAt, endedAt }: Sleep): Cells {
  return { entry: 'sleep', duration_minutes: endedAt === undefined ? undefined : toMinutes(endedAt - startedAt) };
}

function getGrowthCells(measurement: GrowthMeasurement): Cells {
  return {
    date: measurement.date,
    entry: 'growth',
    weight_g: measurement.weightGrams,
    length_cm: toCentimeters(measurement.lengthMillimeters),
    head_cm: toCentimeters(measurement.headCircumferenceMillimeters),
  };
}

/** The header, then one row per entry in order of local time. A baby without a name is identified by a number. */
export function buildBabyLogRows(logs: BabyLogs, timeZone: string): string[][] {
  const nameByBabyId = new Map(logs.babies.map(({ id, name }, index) => [id, name || index + 1]));

  function createRow({ babyId, note }: Pick<Feed, 'babyId' | 'note'>, entryCells: Cells, instant?: Instant): string[] {
    const cells: Cells = {
      ...(instant !== undefined && { date: toLocalDate(instant, timeZone), time: toLocalTime(instant, timeZone) }),
      ...entryCells,
      baby: nameByBabyId.get(babyId),
      note,
    };
    return COLUMN_NAMES.map((name) => String(cells[name] ?? ''));
  }

  const rows = [
    ...logs.feeds.map((feed) => createRow(feed, getFeedCells(feed), feed.startedAt)),
    ...logs.diapers.map((diaper) => createRow(diaper, { entry: 'diaper', type: diaper.type }, diaper.changedAt)),
    ...logs.sleeps.map((sleep) => createRow(sleep, getSleepCells(sleep), sleep.startedAt)),
    ...logs.growthMeasurements.map((measurement) => createRow(measurement, getGrowthCells(measurement))),
  ];
  rows.sort(([firstDate, firstTime], [secondDate, secondTime]) =>
    `${firstDate}${firstTime}` < `${secondDate}${secondTime}` ? -1 : 1,
  );
  return [[...COLUMN_NAMES], ...rows];
}
