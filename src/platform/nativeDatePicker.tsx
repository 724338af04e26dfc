import DateTimePicker, { type AndroidNativeProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { getEarlierDate } from '@/domain/dates/localDate';
import type { DatePicker, DatePickerProps } from '@/services/NativeViews';

type SharedPickerProps = Pick<AndroidNativeProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'>;

// The picker works in the device's zone. A date-time string without an offset is parsed in that zone too.
function getSharedProps(props: DatePickerProps): SharedPickerProps {
  function handleValueChange(_event: unknown, date: Date): void {
    const wallClock = new Date(
      Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), date.getHours(), date.getMinutes()),
    ).toISOString();
    props.onChange(props.mode === 'date' ? wallClock.slice(0, 10) : wallClock.slice(11, 16));
  }

  if (props.mode === 'time') {
    // Mid-January has no clock change, so every time of day exists.
    return {
      mode: 'time',
      value: new Date(`${new Date().getFullYear()}-01-15T${props.value}:00`),
      onValueChange: handleValueChange,
    };
  }
  const { maximumDate } = props;
  // The library throws when the limits cross, as a stored start date and today do after a flight west.
  const minimumDate = props.minimumDate && getEarlierDate(props.minimumDate, maximumDate ?? props.minimumDate);
  return {
    mode: 'date',
    value: new Date(`${props.value}T12:00:00`),
    minimumDate: minimumDate && new Date(`${minimumDate}T00:00:00`),
    maximumDate: maximumDate && new Date(`${maximumDate}T23:59:59`),
    onValueChange: handleValueChange,
  };
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getSharedProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={`${props.localeTag}-u-hc-${props.is24HourClock ? 'h23' : 'h12'}`}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accentColor={props.accentColor}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Uses the imperative API, because the library's component reopens the dialog whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedProps(props),
      is24Hour: props.is24HourClock,
      firstDayOfWeek: props.firstWeekdayIndex as AndroidNativeProps['firstDayOfWeek'],
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', View: IosDatePicker }
    : { presentation: 'dialog', View: AndroidDatePicker };
