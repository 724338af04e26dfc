import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Instant, type LocalTime, toInstant, toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { getEarlierDate, getLaterDate, type LocalDate } from '@/domain/dates/localDate';
import { isSameYear } from '@/domain/dates/months';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useDateTimePicker } from '@/ui/dialogs/useDateTimePicker';
import { Column, Grid } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';

import { FieldError } from './FieldError';

type PickerFieldProps = {
  label: string;
  spokenLabel?: string;
  valueText: string;
  error?: string;
  onPress: PressHandler;
};

/** A labelled value that opens a picker. */
function PickerField({ label, spokenLabel, valueText, error, onPress }: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap={6}>
      <Touchable
        label={joinLabels(spokenLabel ?? label, valueText)}
        accessibilityHint={error}
        onPress={() => onPress()}
        style={{
          backgroundColor: error ? colors.periodSoft : colors.surfaceMuted,
          borderRadius: CONTROL_RADIUS,
          paddingHorizontal: 14,
          paddingVertical: 10,
        }}
      >
        <Text variant="caption" color={error ? 'period' : 'textMuted'}>
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </Touchable>
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

type DateFieldProps = {
  label: string;
  value: LocalDate | undefined;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  error?: string;
  onChange: (date: LocalDate) => unknown;
};

export function DateField({ label, value, minimumDate, maximumDate, error, onChange }: DateFieldProps): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const today = useToday();
  const pickDateTime = useDateTimePicker();

  async function pickDate(): Promise<void> {
    const preferredDate = value ?? today;
    const earliestDate = getLaterDate(preferredDate, minimumDate ?? preferredDate);
    const initialDate = getEarlierDate(earliestDate, maximumDate ?? earliestDate);
    const date = await pickDateTime(label, { mode: 'date', value: initialDate, minimumDate, maximumDate });
    if (date !== undefined) {
      onChange(date);
    }
  }

  const isThisYear = value !== undefined && isSameYear(value, today);
  const valueText = value ? formatDate(value, isThisYear ? 'shortWithWeekday' : 'shortWithYear') : t`Choose a date`;
  return <PickerField label={label} valueText={valueText} error={error} onPress={pickDate} />;
}

type TimeFieldProps = { label: string; spokenLabel?: string; value: LocalTime; onChange: (time: LocalTime) => unknown };

function TimeField({ label, spokenLabel, value, onChange }: TimeFieldProps): ReactElement {
  const { formatTime } = useFormats();
  const pickDateTime = useDateTimePicker();

  async function pickTime(): Promise<void> {
    const time = await pickDateTime(label, { mode: 'time', value });
    if (time !== undefined) {
      onChange(time);
    }
  }

  return <PickerField label={label} spokenLabel={spokenLabel} valueText={formatTime(value)} onPress={pickTime} />;
}

type InstantFieldProps = Omit<DateFieldProps, 'value' | 'error' | 'onChange'> & {
  value: Instant;
  onChange: (instant: Instant) => unknown;
};

/** A date and a time side by side, in the device's time zone. */
export function InstantField({ value, onChange, ...dateProps }: InstantFieldProps): ReactElement {
  const { t } = useLingui();
  const timeZone = useTimeZone();
  const date = toLocalDate(value, timeZone);
  const time = toLocalTime(value, timeZone);
  const timeLabel = t({ message: 'Time', context: 'time of day' });
  return (
    <Grid gap={8}>
      <DateField {...dateProps} value={date} onChange={(newDate) => onChange(toInstant(newDate, time, timeZone))} />
      <TimeField
        label={timeLabel}
        spokenLabel={joinLabels(timeLabel, dateProps.label)}
        value={time}
        onChange={(newTime) => onChange(toInstant(date, newTime, timeZone))}
      />
    </Grid>
  );
}
