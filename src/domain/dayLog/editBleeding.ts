import { type DayLog, isBleedingFlow } from './dayLog';

export function isMarkedAsPeriodDay(dayLog: DayLog | undefined): boolean {
  return isBleedingFlow(dayLog?.flow) && dayLog?.periodOverride !== 'notPeriod';
}

/** Keeps a logged amount of bleeding and every other field. */
export function markPeriodDay(dayLog: DayLog): DayLog {
  return {
    ...dayLog,
    flow: isBleedingFlow(dayLog.flow) ? dayLog.flow : 'unspecified',
    periodOverride: dayLog.periodOverride === 'newPeriod' ? 'newPeriod' : undefined,
  };
}

/** Starts a cycle on this day whatever the spacing rules say, which also confirms a first period after pregnancy. */
export function markNewPeriod(dayLog: DayLog): DayLog {
  return { ...markPeriodDay(dayLog), periodOverride: 'newPeriod' };
}

export function unmarkPeriodDay(dayLog: DayLog): DayLog {
  return { ...dayLog, flow: undefined, periodOverride: undefined };
}

/** Keeps the flow, but leaves the day out of period detection. */
export function markNotPeriod(dayLog: DayLog): DayLog {
  return isBleedingFlow(dayLog.flow) ? { ...dayLog, periodOverride: 'notPeriod' } : dayLog;
}
