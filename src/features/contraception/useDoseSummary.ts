import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Dose, DoseAction } from '@/domain/contraception/dose';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { getDueInstant, getDueTime } from '@/domain/contraception/doseTime';
import { type DoseStatus, getActionableDose, getDoseStatus, getPackDate } from '@/domain/contraception/getDoseStatus';
import { getPackDay } from '@/domain/contraception/packSchedule';
import { MILLISECONDS_PER_MINUTE, toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { isSameYear } from '@/domain/dates/months';
import { DOSE_ACTION_LABELS, getEventLabel, METHOD_LABELS } from '@/i18n/contraceptionLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';

import { formatCourseSummary } from './courseLabels';

type StatusText = { headline: string; detail: string };

type DoseSummary = StatusText & { state: DoseStatus['state']; actionableDose: Dose | null; packDate: LocalDate };

function getCountdownMessage(action: DoseAction, dayCount: number): MessageDescriptor {
  switch (action) {
    case 'applyPatch':
    case 'changePatch':
      return msg({ message: plural(dayCount, { one: 'New patch tomorrow', other: 'New patch in # days' }) });
    case 'removePatch':
      return msg({ message: plural(dayCount, { one: 'Patch off tomorrow', other: 'Patch off in # days' }) });
    case 'insertRing':
      return msg({ message: plural(dayCount, { one: 'New ring tomorrow', other: 'New ring in # days' }) });
    case 'removeRing':
      return msg({ message: plural(dayCount, { one: 'Ring out tomorrow', other: 'Ring out in # days' }) });
    case 'getInjection':
      return msg({ message: plural(dayCount, { one: 'Next injection tomorrow', other: 'Next injection in # days' }) });
    default:
      return msg({ message: plural(dayCount, { one: 'New pack tomorrow', other: 'New pack in # days' }) });
  }
}

/** The status of the course right now, in words, for Home and the birth control screen. */
export function useDoseSummary(log: CourseLog): DoseSummary {
  const { t, i18n } = useLingui();
  const { formatDate, formatDateTitle, formatTime } = useFormats();
  const today = useToday();
  const timeZone = useTimeZone();
  const status = getDoseStatus(log, useNow(MILLISECONDS_PER_MINUTE), timeZone);
  const { course } = log;
  const packDate = getPackDate(log, status, today);
  const pillNumber = course.method === 'pill' ? getPackDay(course, packDate)?.dayNumber : undefined;
  const methodLabel = i18n._(METHOD_LABELS[course.method]);

  function formatDoseDate(dose: Dose): string {
    return formatDate(dose.date, isSameYear(dose.date, today) ? 'long' : 'shortWithYear');
  }

  function describeUpcomingDose(dose: Dose): StatusText {
    const date = formatDoseDate(dose);
    if (dose.action === 'checkDevice') return { headline: t`Checkup on ${date}`, detail: methodLabel };
    if (dose.action === 'replaceDevice') return { headline: t`Replace by ${date}`, detail: methodLabel };
    const localDate = toLocalDate(getDueInstant(course, dose.date, timeZone), timeZone);
    return {
      headline: i18n._(getCountdownMessage(dose.action, getDaysBetween(today, localDate))),
      detail: formatDateTitle(localDate, 'longWithWeekday'),
    };
  }

  function describeDueDose(dose: Dose, isOverdue: boolean): StatusText {
    if (pillNumber === undefined) {
      const date = formatDoseDate(dose);
      const detail = isOverdue ? t`Due ${date}, not logged yet` : t`Due today`;
      return { headline: i18n._(DOSE_ACTION_LABELS[dose.action]), detail };
    }
    const time = formatTime(getDueTime(course, dose.date, timeZone));
    return isOverdue
      ? { headline: t`Pill ${pillNumber} isn’t logged yet`, detail: t`It was due at ${time}` }
      : { headline: t`Pill ${pillNumber} is due at ${time}`, detail: formatCourseSummary(i18n, course) };
  }

  function describeStatus(): StatusText {
    if (status.state === 'unscheduled') return { headline: t`Nothing is due`, detail: methodLabel };
    if (status.state === 'upcoming') return describeUpcomingDose(status.dose);
    if (status.state !== 'done') return describeDueDose(status.dose, status.state === 'overdue');
    const { type, occurredAt } = status.event;
    const time = occurredAt === undefined ? undefined : formatTime(toLocalTime(occurredAt, timeZone));
    return {
      headline: pillNumber === undefined ? i18n._(getEventLabel(course.method, type)) : t`Pill ${pillNumber} taken`,
      detail: time === undefined ? t`Logged today` : t`Today at ${time}`,
    };
  }

  return { ...describeStatus(), state: status.state, actionableDose: getActionableDose(status, today), packDate };
}
