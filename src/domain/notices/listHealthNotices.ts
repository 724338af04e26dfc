import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { isHormonalMethod } from '@/domain/contraception/contraception';
import type { Cycle, CycleAnalysis, CycleHistory } from '@/domain/cycle/cycleAnalysis';
import { isInterruptedCycle, isPregnancyCycle } from '@/domain/cycle/cyclePredicates';
import { findCycle } from '@/domain/cycle/describeDay';
import { listInterruptions } from '@/domain/cycle/listInterruptions';
import { sliceCycleDayLogs } from '@/domain/cycle/sliceCycleDayLogs';
import { addDays, getDaysBetween, getLaterDate, type LocalDate } from '@/domain/dates/localDate';
import { addMonths } from '@/domain/dates/months';
import { isBleedingFlow } from '@/domain/dayLog/dayLog';
import { SEVERE_PAIN, TYPICAL_PERIOD_LENGTH } from '@/domain/insights/typicalRanges';

import { listIntermenstrualDates } from './listIntermenstrualDates';
import type { NoticeDismissal } from './noticeDismissal';

const LONG_BLEEDING_RECENCY_DAYS = 60;
const ABSENT_PERIOD_DAYS = 90;
const EVIDENCE_MONTH_COUNT = 6;
const PAIN_CYCLE_COUNT = 3;
const REPEATED_CYCLE_COUNT = 2;

export type HealthNoticeType = 'longBleeding' | 'absentPeriod' | 'intermenstrualBleeding' | 'severePain';

/** `evidenceDate` is the earliest date that contributes to the notice. */
type HealthNotice = { id: string; type: HealthNoticeType; evidenceDate: LocalDate };

type NoticeInput = {
  history: CycleHistory;
  analysis: CycleAnalysis;
  dismissals: readonly NoticeDismissal[];
  today: LocalDate;
};

/** `evidenceDates` holds one entry per cycle, oldest first. Returns the earlier of the last two recent ones. */
function findRepeatedEvidence(evidenceDates: (LocalDate | undefined)[], today: LocalDate): LocalDate | undefined {
  const earliestDate = addMonths(today, -EVIDENCE_MONTH_COUNT);
  return evidenceDates.filter((date) => date !== undefined && date >= earliestDate).at(-REPEATED_CYCLE_COUNT);
}

function findLongPeriod({ analysis, today }: NoticeInput): LocalDate | undefined {
  const cycle = analysis.cycles.findLast(({ period }) => (period.lengthDays ?? 0) > TYPICAL_PERIOD_LENGTH.maximum);
  const isRecent = cycle && getDaysBetween(cycle.period.lastBleedingDate, today) <= LONG_BLEEDING_RECENCY_DAYS;
  return isRecent ? cycle.startDate : undefined;
}

/** The start of the latest recent run of over 8 consecutive bleeding days. It covers bleeding that starts no cycle. */
function findLongBleedingRun({ history, analysis, today }: NoticeInput): LocalDate | undefined {
  const maximumDayCount = TYPICAL_PERIOD_LENGTH.maximum;
  const range = { startDate: addDays(today, -LONG_BLEEDING_RECENCY_DAYS), endDate: today };
  const hasPregnancyHistory = listInterruptions(history, today).some(({ type }) => type !== 'hormones');
  const dates = sliceByDateRange(history.dayLogs, range).flatMap(({ date, flow }) => {
    const cycle = findCycle(analysis.cycles, date);
    const isPregnancyRelated = cycle ? isPregnancyCycle(cycle) : hasPregnancyHistory;
    return isBleedingFlow(flow) && !isPregnancyRelated ? [date] : [];
  });
  return dates.findLast(
    (date, index) =>
      dates[index - 1] !== addDays(date, -1) && dates[index + maximumDayCount] === addDays(date, maximumDayCount),
  );
}

function findLongBleeding(input: NoticeInput): LocalDate | undefined {
  const periodDate = findLongPeriod(input);
  const runDate = findLongBleedingRun(input);
  return periodDate && runDate ? getLaterDate(periodDate, runDate) : (periodDate ?? runDate);
}

/** Day 0 of the absence. Undefined while hormones explain it, as an injection does for months after its course ends. */
function findAbsenceStart({ history, analysis }: NoticeInput, cycle: Cycle | undefined): LocalDate | undefined {
  if (cycle && cycle.exclusionReason !== 'hormones') {
    return cycle.startDate;
  }
  const course = history.contraceptionCourses.findLast(({ method }) => isHormonalMethod(method));
  return analysis.hormonalCourse || !course?.endDate || course.method === 'injection'
    ? undefined
    : getLaterDate(cycle?.startDate ?? course.endDate, course.endDate);
}

function findAbsentPeriod(input: NoticeInput): LocalDate | undefined {
  const { history, analysis, today } = input;
  const { mode } = history.profile;
  const cycle = analysis.cycles.at(-1);
  const startDate = findAbsenceStart(input, cycle);
  if (!startDate || (cycle && isPregnancyCycle(cycle)) || mode === 'perimenopause' || mode === 'postpartum') {
    return undefined;
  }
  const dayLogs = sliceByDateRange(history.dayLogs, { startDate: cycle?.startDate ?? startDate, endDate: today });
  const lastTestResult = dayLogs.findLast((dayLog) => dayLog.pregnancyTest)?.pregnancyTest;
  const thresholdDate = addDays(startDate, ABSENT_PERIOD_DAYS);
  return thresholdDate <= today && lastTestResult !== 'positive' ? thresholdDate : undefined;
}

function findIntermenstrualBleeding({ history, analysis, today }: NoticeInput): LocalDate | undefined {
  const earliestDate = addMonths(today, -EVIDENCE_MONTH_COUNT);
  const evidenceDates = analysis.cycles
    .filter((cycle) => (cycle.endDate ?? today) >= earliestDate && !isInterruptedCycle(cycle))
    .map((cycle) => listIntermenstrualDates(cycle, history.dayLogs, today).at(-1));
  return findRepeatedEvidence(evidenceDates, today);
}

function findSeverePain({ history, analysis, today }: NoticeInput): LocalDate | undefined {
  const evidenceDates = analysis.cycles
    .slice(-PAIN_CYCLE_COUNT)
    .filter((cycle) => !isPregnancyCycle(cycle))
    .map((cycle) => sliceCycleDayLogs(history.dayLogs, cycle, today).find(({ pain = 0 }) => pain >= SEVERE_PAIN)?.date);
  return findRepeatedEvidence(evidenceDates, today);
}

const NOTICE_RULES: { type: HealthNoticeType; findEvidenceDate: (input: NoticeInput) => LocalDate | undefined }[] = [
  { type: 'longBleeding', findEvidenceDate: findLongBleeding },
  { type: 'absentPeriod', findEvidenceDate: findAbsentPeriod },
  { type: 'intermenstrualBleeding', findEvidenceDate: findIntermenstrualBleeding },
  { type: 'severePain', findEvidenceDate: findSeverePain },
];

/** A dismissed notice returns only when its rule is met again entirely by later evidence. */
function isDismissed({ type, evidenceDate }: HealthNotice, dismissals: readonly NoticeDismissal[]): boolean {
  return dismissals.some(({ id, date }) => id.startsWith(`${type}:`) && date >= evidenceDate);
}

/** The notices that apply `today` and that the user has not dismissed. */
export function listHealthNotices(input: NoticeInput): HealthNotice[] {
  const { pauseReason } = input.analysis;
  // Pregnancy, the time after it and menopause have their own advice on bleeding and pain.
  if (pauseReason !== null && pauseReason !== 'afterHormones') {
    return [];
  }
  return NOTICE_RULES.flatMap(({ type, findEvidenceDate }) => {
    const evidenceDate = findEvidenceDate(input);
    return evidenceDate === undefined ? [] : [{ id: `${type}:${evidenceDate}`, type, evidenceDate }];
  }).filter((notice) => !isDismissed(notice, input.dismissals));
}
