import type { ContraceptionCourse, ContraceptionMethod } from '@/domain/contraception/contraception';
import { getDefaultRegimen, getReplacementDate } from '@/domain/contraception/courseDraft';
import { addDays } from '@/domain/dates/localDate';

import type { ScenarioContext } from './scenario';

export type CourseOptions = Partial<ContraceptionCourse> & {
  method: ContraceptionMethod;
  /** The number of days from the start of the course to today. */
  ageDays: number;
  durationDays?: number;
  lifetimeYears?: number;
};

export function createCourse({ today, timeZone }: ScenarioContext, options: CourseOptions): ContraceptionCourse {
  const { ageDays, durationDays, lifetimeYears, ...fields } = options;
  const startDate = addDays(today, -ageDays);
  return {
    id: `${fields.method}-${startDate}`,
    startDate,
    endDate: durationDays ? addDays(startDate, durationDays) : undefined,
    pill: fields.method === 'pill' ? getDefaultRegimen('combined') : undefined,
    checkDate: lifetimeYears ? addDays(today, 40) : undefined,
    replacementDate: lifetimeYears ? getReplacementDate(startDate, lifetimeYears) : undefined,
    isReminderEnabled: true,
    isRepeatReminderEnabled: true,
    reminderTime: '21:00',
    reminderTimeZone: timeZone,
    ...fields,
  };
}
