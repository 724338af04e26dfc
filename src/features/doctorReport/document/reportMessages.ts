import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { GestationalAge } from '@/domain/pregnancy/gestation';
import type { ReportSection } from '@/domain/report/reportOptions';

export const REPORT_TITLE = msg`Health report`;

export const SECTION_TITLES: Record<ReportSection, MessageDescriptor> = {
  cycles: msg`Cycle by cycle`,
  symptoms: msg`Symptoms and mood`,
  medication: msg`Medication`,
  temperatures: msg`Temperature charts`,
  kickCounts: msg`Kick counts`,
  growth: msg`Baby’s growth`,
  hotFlashes: msg`Hot flashes`,
  pastPregnancies: msg`Past pregnancies`,
  intercourse: msg`Sex and sexual symptoms`,
  notes: msg`Notes`,
};

export function getLoggedDayShareMessage(dayCount: number, loggedDayCount: number): MessageDescriptor {
  return msg({
    message: plural(loggedDayCount, { one: `${dayCount} of # logged day`, other: `${dayCount} of # logged days` }),
  });
}

export function getWeeksAndDaysMessage({ completedWeeks, extraDays }: GestationalAge): MessageDescriptor {
  return msg({ message: `${completedWeeks}+${extraDays} weeks`, comment: 'Gestational age in clinical notation.' });
}
