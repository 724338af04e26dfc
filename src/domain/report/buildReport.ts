import type { Baby, GrowthMeasurement } from '@/domain/baby/baby';
import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { findActiveCourse } from '@/domain/contraception/findActiveCourse';
import type { Cycle, CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { type Instant, type LocalTime, toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import { getKickSessionState, type KickSessionState } from '@/domain/pregnancy/kickSession';
import {
  findOngoingPregnancy,
  hasPregnancyEnded,
  type EndedPregnancy,
  type KickSession,
  type Pregnancy,
} from '@/domain/pregnancy/pregnancy';

import { type CycleStatistics, getCycleStatistics, listReportCycles, type ReportCycle } from './listReportCycles';
import type { ReportOptions } from './reportOptions';
import { selectReportDayLogs } from './selectReportDayLogs';
import {
  type BleedingCounts,
  countBleedingDays,
  listNonMenstrualBleeding,
  type NonMenstrualBleeding,
} from './summarizeBleeding';
import { type DayLogSummary, summarizeDayLogs } from './summarizeDayLogs';

export type ReportSource = {
  history: CycleHistory;
  cycles: readonly Cycle[];
  kickSessions: readonly KickSession[];
  growthMeasurements: readonly GrowthMeasurement[];
  today: LocalDate;
  now: Instant;
  timeZone: string;
};

type KickCount = KickSessionState & { date: LocalDate; time: LocalTime };

/** The state on `createdDate`, whatever the range, because a doctor would read an older one as current. */
type CurrentStatus = {
  createdDate: LocalDate;
  lastPeriodStartDate: LocalDate | undefined;
  activeCourse: ContraceptionCourse | undefined;
  ongoingPregnancy: Pregnancy | undefined;
  menopauseMarkerDate: LocalDate | undefined;
};

/** Holds the data of unselected sections too, so that the form can say what each would add. */
export type Report = ReportOptions &
  CurrentStatus &
  DayLogSummary &
  BleedingCounts & {
    cycles: ReportCycle[];
    cycleStatistics: CycleStatistics | null;
    nonMenstrualBleeding: NonMenstrualBleeding;
    kickCounts: KickCount[];
    growth: { baby: Baby; measurements: GrowthMeasurement[] }[];
    pastPregnancies: EndedPregnancy[];
  };

function listKickCounts({ kickSessions, now, timeZone }: ReportSource, pregnancies: Pregnancy[]): KickCount[] {
  return kickSessions
    .filter(({ pregnancyId }) => pregnancies.some(({ id }) => id === pregnancyId))
    .map((session) => ({
      ...getKickSessionState(session, now),
      date: toLocalDate(session.startedAt, timeZone),
      time: toLocalTime(session.startedAt, timeZone),
    }))
    .filter(({ status }) => status !== 'running');
}

/** Logged facts only: it reads no prediction. */
export function buildReport(source: ReportSource, options: ReportOptions): Report {
  const { history, today } = source;
  const { range, sections } = options;
  const dayLogs = selectReportDayLogs(history, options);
  const cycles = listReportCycles(source.cycles, dayLogs, range);
  const pregnancies = history.pregnancies.filter(({ isHidden }) => !isHidden);
  const selectedPregnancies = pregnancies.filter(({ endDate }) => !endDate || sections.includes('pastPregnancies'));
  const measurements = sliceByDateRange(source.growthMeasurements, range);

  return {
    ...options,
    ...summarizeDayLogs(dayLogs),
    ...countBleedingDays(dayLogs),
    createdDate: today,
    lastPeriodStartDate: source.cycles.at(-1)?.startDate,
    activeCourse: findActiveCourse(history.contraceptionCourses, today),
    ongoingPregnancy: findOngoingPregnancy(pregnancies),
    menopauseMarkerDate: history.profile.menopauseMarkerDate,
    cycles,
    cycleStatistics: getCycleStatistics(cycles),
    nonMenstrualBleeding: listNonMenstrualBleeding(dayLogs, source),
    kickCounts: listKickCounts(source, selectedPregnancies).filter(({ date }) => isDateInRange(date, range)),
    growth: history.babies
      .map((baby) => ({ baby, measurements: measurements.filter(({ babyId }) => babyId === baby.id) }))
      .filter((entry) => entry.measurements.length > 0),
    pastPregnancies: pregnancies.filter(hasPregnancyEnded),
  };
}
