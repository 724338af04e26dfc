import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { getInjectionIntervalDays } from '@/domain/contraception/doseSchedule';
import { getPackRegimen } from '@/domain/contraception/packSchedule';
import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { METHOD_LABELS } from '@/i18n/contraceptionLabels';

export function getYearCountMessage(yearCount: number): MessageDescriptor {
  return msg({ message: plural(yearCount, { one: '# year', other: '# years' }) });
}

export function getInjectionIntervalMessage(course: ContraceptionCourse): MessageDescriptor {
  const weekCount = Math.round(getInjectionIntervalDays(course) / DAYS_PER_WEEK);
  return msg({ message: plural(weekCount, { one: 'Every # week', other: 'Every # weeks' }) });
}

function getScheduleMessage(course: ContraceptionCourse): MessageDescriptor | null {
  const regimen = getPackRegimen(course);
  if (!regimen) {
    return course.method === 'injection' ? getInjectionIntervalMessage(course) : null;
  }
  const { activeDayCount, breakDayCount } = regimen;
  return breakDayCount === 0 ? msg`No break` : msg`${activeDayCount} days on, ${breakDayCount} off`;
}

/** The method and its schedule, such as "Pill · 21 days on, 7 off". */
export function formatCourseSummary(i18n: I18n, course: ContraceptionCourse): string {
  const methodLabel = i18n._(METHOD_LABELS[course.method]);
  const scheduleMessage = getScheduleMessage(course);
  return scheduleMessage ? `${methodLabel} · ${i18n._(scheduleMessage)}` : methodLabel;
}
