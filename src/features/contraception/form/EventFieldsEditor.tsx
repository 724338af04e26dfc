import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { EVENT_TYPES_BY_METHOD } from '@/domain/contraception/dose';
import { type EventError, type EventFields, getDefaultOccurredAt } from '@/domain/contraception/doseEvents';
import { addDays, getEarlierDate, getLaterDate, type LocalDate } from '@/domain/dates/localDate';
import { getEventLabel } from '@/i18n/contraceptionLabels';
import { useServices } from '@/services/ServicesContext';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { ChipGroup } from '@/ui/forms/Chip';
import { FieldError } from '@/ui/forms/FieldError';
import { DateField, InstantField } from '@/ui/forms/PickerFields';

const ERROR_MESSAGES: Record<EventError, MessageDescriptor> = {
  inFuture: msg`That time hasn’t come yet. Choose an earlier one.`,
  duplicate: msg`That day already has this entry. Choose another day.`,
};

type EventFieldsEditorProps = {
  course: ContraceptionCourse;
  fields: EventFields;
  error: EventError | null;
  onChange: (fields: EventFields) => void;
};

export function EventFieldsEditor({ course, fields, error, onChange }: EventFieldsEditorProps): ReactElement {
  const { t, i18n } = useLingui();
  const { clock } = useServices();
  const today = useToday();
  const timeZone = useTimeZone();
  const eventTypes = EVENT_TYPES_BY_METHOD[course.method];
  const isPill = course.method === 'pill';
  const lastDate = course.endDate ?? today;
  const errorMessage = error ? i18n._(ERROR_MESSAGES[error]) : undefined;
  const isDoseDateInvalid = isPill && error === 'duplicate';

  function changeDoseDate(doseDate: LocalDate): void {
    onChange({ ...fields, doseDate, occurredAt: getDefaultOccurredAt(course, doseDate, clock.getNow(), timeZone) });
  }

  return (
    <>
      {eventTypes.length > 1 && (
        <ChipGroup
          label={t`What happened`}
          options={eventTypes.map((value) => ({ value, label: i18n._(getEventLabel(course.method, value)) }))}
          value={fields.type}
          onChange={(type) => onChange({ ...fields, type: type ?? fields.type })}
        />
      )}
      {isPill && (
        <DateField
          label={t`Pill for`}
          value={fields.doseDate}
          minimumDate={course.startDate}
          maximumDate={getLaterDate(lastDate, fields.doseDate)}
          error={isDoseDateInvalid ? errorMessage : undefined}
          onChange={changeDoseDate}
        />
      )}
      <InstantField
        label={isPill ? t`Taken on` : t`Date`}
        value={fields.occurredAt}
        minimumDate={getEarlierDate(today, isPill ? addDays(fields.doseDate, -1) : course.startDate)}
        maximumDate={isPill ? today : lastDate}
        onChange={(occurredAt) => onChange({ ...fields, occurredAt })}
      />
      {errorMessage && !isDoseDateInvalid && <FieldError message={errorMessage} />}
    </>
  );
}
