import { getEarlierDate, getLaterDate, type LocalDate } from '@/domain/dates/localDate';
import { addMonths, getYear, MONTHS_PER_YEAR } from '@/domain/dates/months';

import type { ContraceptionCourse, ContraceptionMethod, DeviceMethod, PillRegimen } from './contraception';
import { getPackDay, type PackRegimen } from './packSchedule';

/** A course in its form. `packStartDate` is present for a pill, patch or ring that is still in use. */
export type CourseDraft = ContraceptionCourse & { packStartDate?: LocalDate };

export const REGIMEN_PRESETS = {
  '21/7': { activeDayCount: 21, breakDayCount: 7 },
  '24/4': { activeDayCount: 24, breakDayCount: 4 },
  '84/7': { activeDayCount: 84, breakDayCount: 7 },
  continuous: { activeDayCount: 28, breakDayCount: 0 },
} satisfies Record<string, PackRegimen>;

export type RegimenPreset = keyof typeof REGIMEN_PRESETS;

/** Labels differ by product and country, so none of these is a default. */
export const SUGGESTED_LIFETIME_YEARS: Record<DeviceMethod, number[]> = {
  hormonalIud: [3, 5, 8],
  copperIud: [3, 5, 10],
  implant: [3, 5],
};

export function getDefaultRegimen(type: PillRegimen['type']): PillRegimen {
  return { type, ...REGIMEN_PRESETS[type === 'combined' ? '21/7' : 'continuous'] };
}

export function findRegimenPreset({ activeDayCount, breakDayCount }: PackRegimen): RegimenPreset | undefined {
  return (Object.keys(REGIMEN_PRESETS) as RegimenPreset[]).find(
    (name) =>
      REGIMEN_PRESETS[name].activeDayCount === activeDayCount && REGIMEN_PRESETS[name].breakDayCount === breakDayCount,
  );
}

export function toCourseDraft(course: ContraceptionCourse, today: LocalDate): CourseDraft {
  const packDay = course.endDate === undefined ? getPackDay(course, getLaterDate(today, course.startDate)) : null;
  return { ...course, packStartDate: packDay?.packStartDate };
}

type NewCourseInput = { id: string; method: ContraceptionMethod; today: LocalDate; timeZone: string };

export function createCourseDraft({ id, method, today, timeZone }: NewCourseInput): CourseDraft {
  const course: ContraceptionCourse = {
    id,
    method,
    startDate: today,
    trackingStartDate: today,
    pill: method === 'pill' ? getDefaultRegimen('combined') : undefined,
    isReminderEnabled: true,
    reminderTime: '09:00',
    reminderTimeZone: timeZone,
  };
  return toCourseDraft(course, today);
}

export function getReplacementDate(startDate: LocalDate, lifetimeYears: number): LocalDate {
  return addMonths(startDate, lifetimeYears * MONTHS_PER_YEAR);
}

/** Undefined unless `replacementDate` is a whole number of years after `startDate`. */
export function findLifetimeYears({ startDate, replacementDate }: ContraceptionCourse): number | undefined {
  const yearCount = getYear(replacementDate ?? startDate) - getYear(startDate);
  return getReplacementDate(startDate, yearCount) === replacementDate ? yearCount : undefined;
}

/** A lifetime in whole years moves with `startDate`, and the current pack never starts before it. */
export function setStartDate(draft: CourseDraft, startDate: LocalDate): CourseDraft {
  const lifetimeYears = findLifetimeYears(draft);
  return {
    ...draft,
    startDate,
    packStartDate: draft.packStartDate && getLaterDate(draft.packStartDate, startDate),
    replacementDate: lifetimeYears ? getReplacementDate(startDate, lifetimeYears) : draft.replacementDate,
  };
}

/** During the first pack, `startDate` moves with `packStartDate`. */
export function setPackStartDate(draft: CourseDraft, packStartDate: LocalDate): CourseDraft {
  const isFirstPack = draft.startDate === draft.packStartDate;
  const startDate = isFirstPack ? packStartDate : getEarlierDate(draft.startDate, packStartDate);
  return { ...draft, packStartDate, startDate };
}

/** Makes `date` day 1 of a pack. Earlier packs keep their dates. */
export function restartPack(course: ContraceptionCourse, date: LocalDate): ContraceptionCourse {
  const earlierDates = course.packRestartDates?.filter((restartDate) => restartDate < date) ?? [];
  const isOnSchedule = getPackDay({ ...course, packRestartDates: earlierDates }, date)?.dayNumber === 1;
  return { ...course, packRestartDates: isOnSchedule ? earlierDates : [...earlierDates, date] };
}

/** When `startDate` moves back, the packs of `storedCourse` keep their dates. */
export function fromCourseDraft(draft: CourseDraft, storedCourse?: ContraceptionCourse): ContraceptionCourse {
  const { packStartDate, ...fields } = draft;
  const previousStartDates = storedCourse && packStartDate ? [storedCourse.startDate] : [];
  const anchorDates = [...previousStartDates, ...(fields.packRestartDates ?? [])];
  const course = { ...fields, packRestartDates: anchorDates.filter((date) => date > fields.startDate) };
  return packStartDate ? restartPack(course, packStartDate) : course;
}
