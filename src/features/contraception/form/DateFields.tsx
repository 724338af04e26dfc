import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type ContraceptionMethod, isDeviceMethod } from '@/domain/contraception/contraception';
import { setPackStartDate, setStartDate } from '@/domain/contraception/courseDraft';
import { MAXIMUM_FUTURE_START_DAYS } from '@/domain/contraception/courseLimits';
import { findActiveCourse } from '@/domain/contraception/findActiveCourse';
import { addDays } from '@/domain/dates/localDate';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import { DateField } from '@/ui/forms/PickerFields';
import { Section } from '@/ui/Section';

import type { CourseFieldsProps } from './CourseFieldsProps';

const PACK_START_LABELS: Partial<Record<ContraceptionMethod, MessageDescriptor>> = {
  pill: msg`First day of this pack`,
  patch: msg`First day of week 1`,
  ring: msg`Latest ring put in on`,
};

export function DateFields({ draft, errors, onChange }: CourseFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const today = useToday();
  const isMethodInUse = findActiveCourse(useRecords('contraceptionCourses'), today) !== undefined;
  const hasEvents = useRecords('contraceptionEvents').some(({ courseId }) => courseId === draft.id);
  const packStartLabel = draft.packStartDate && PACK_START_LABELS[draft.method];
  // Only a pack can be planned ahead, and only while no other course would have to end on a future date.
  const maximumDate = packStartLabel && !isMethodInUse ? addDays(today, MAXIMUM_FUTURE_START_DAYS) : today;

  function getStartLabel(): string {
    if (draft.method === 'injection') {
      return hasEvents ? t`First injection` : t`Last injection`;
    }
    return isDeviceMethod(draft.method) ? t`Inserted on` : t`Started this method on`;
  }

  return (
    <Section title={t`Dates`}>
      {packStartLabel && (
        <DateField
          label={i18n._(packStartLabel)}
          value={draft.packStartDate}
          maximumDate={maximumDate}
          onChange={(date) => onChange(setPackStartDate(draft, date))}
        />
      )}
      <DateField
        label={getStartLabel()}
        value={draft.startDate}
        error={errors.startDate}
        maximumDate={maximumDate}
        onChange={(date) => onChange(setStartDate(draft, date))}
      />
      {draft.endDate && (
        <DateField
          label={t`Stopped on`}
          value={draft.endDate}
          error={errors.endDate}
          maximumDate={today}
          onChange={(endDate) => onChange({ ...draft, endDate })}
        />
      )}
    </Section>
  );
}
