import { type ReactElement, useState } from 'react';

import { localTimeSchema } from '@/domain/dates/instant';
import { parseLocalDate } from '@/domain/dates/localDate';
import { getMonthStart } from '@/domain/dates/months';
import type { DatePickerProps } from '@/services/NativeViews';
import { DaySelector } from '@/ui/calendar/DaySelector';
import { TextField } from '@/ui/forms/TextField';

export const PICKER_INPUT_LABEL = 'System picker value';

function isSelectable(props: DatePickerProps, text: string): boolean {
  if (props.mode === 'time') {
    return localTimeSchema.safeParse(text).success;
  }
  return parseLocalDate(text) !== null && text >= (props.minimumDate ?? text) && text <= (props.maximumDate ?? text);
}

/** Like the native picker, it never reports a value outside `minimumDate` and `maximumDate`. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const [text, setText] = useState<string>(props.value);

  function changeText(newText: string): void {
    setText(newText);
    if (isSelectable(props, newText)) {
      props.onChange(newText);
    }
  }

  return (
    <>
      {props.mode === 'date' && (
        <DaySelector
          key={getMonthStart(props.value)}
          role="radio"
          color="accent"
          initialMonth={props.value}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          isDateSelected={(date) => date === props.value}
          onPressDate={changeText}
        />
      )}
      <TextField
        label={PICKER_INPUT_LABEL}
        value={text}
        error={isSelectable(props, text) ? undefined : `Not selectable; the value stays ${props.value}`}
        onChangeText={changeText}
      />
    </>
  );
}
