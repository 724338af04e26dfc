import type { Cycle, CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { describeFertility } from '@/domain/cycle/describeFertility';
import { getCycleDay } from '@/domain/cycle/getCycleDay';
import { sliceCycleDayLogs } from '@/domain/cycle/sliceCycleDayLogs';
import { listDates, type LocalDate } from '@/domain/dates/localDate';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { isReadingDisturbed } from '@/domain/ovulation/findTemperatureRise';
import { observeCompletedCycleOvulation } from '@/domain/ovulation/observeOvulation';

import { describeTemperatures, type TemperatureSummary } from './describeTemperatures';
import type { ChartPage } from './listChartPages';

type ChartReading = { millicelsius: number; type: 'regular' | 'raised' | 'disturbed' };

/** `dayLog` is blank for an unlogged day, and `reading` is null for a gap. */
export type ChartDay = { date: LocalDate; cycleDay: number; dayLog: DayLog; reading: ChartReading | null };

export type TemperatureChart = Pick<Cycle, 'ovulation' | 'fertileWindow'> & {
  days: ChartDay[];
  summary: TemperatureSummary;
};

function classifyReading(dayLog: DayLog, summary: TemperatureSummary): ChartReading | null {
  const millicelsius = dayLog.temperatureMillicelsius;
  if (millicelsius === undefined) {
    return null;
  }
  if (isReadingDisturbed(millicelsius, dayLog.isTemperatureDisturbed)) {
    return { millicelsius, type: 'disturbed' };
  }
  const isRaised =
    summary.status === 'risen' &&
    dayLog.date >= summary.rise.firstHighDate &&
    millicelsius > summary.rise.coverLineMillicelsius;
  return { millicelsius, type: isRaised ? 'raised' : 'regular' };
}

export function buildTemperatureChart(
  { cycle, range }: ChartPage,
  dayLogs: readonly DayLog[],
  analysis: CycleAnalysis,
  today: LocalDate,
): TemperatureChart {
  const summary = describeTemperatures(dayLogs, cycle, today);
  const cycleDayLogs = sliceCycleDayLogs(dayLogs, cycle, today);
  const dayLogByDate = new Map(cycleDayLogs.map((dayLog) => [dayLog.date, dayLog]));
  const days = listDates(range).map((date): ChartDay => {
    const dayLog = dayLogByDate.get(date) ?? { date };
    const cycleDay = getCycleDay(cycle.startDate, date);
    return { date, cycleDay, dayLog, reading: classifyReading(dayLog, summary) };
  });

  // `analysis` observes ovulation in the last 12 cycles only, and the chart reaches further back.
  const isObservable = cycle.endDate !== null && summary.status !== 'hormones';
  const observedOvulation = isObservable ? observeCompletedCycleOvulation(cycleDayLogs) : null;
  const { ovulation, fertileWindow } = observedOvulation
    ? describeFertility(observedOvulation, undefined, analysis)
    : cycle;
  return { days, summary, ovulation, fertileWindow };
}
