import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { useFormats } from '@/i18n/LocaleProvider';
import { useIsLocked } from '@/services/IsLockedContext';
import type { DatePickerValue } from '@/services/NativeViews';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/screen/Sheet';
import { useTheme } from '@/ui/theme/ThemeContext';

import { useDialog } from './useDialog';

type PickerDialogProps = { title: string; initial: DatePickerValue; onClose: (value?: string) => void };

function PickerDialog({ title, initial, onClose }: PickerDialogProps): ReactElement | null {
  const { t } = useLingui();
  const { datePicker } = useServices();
  const { colors, isDark } = useTheme();
  const { localeTag, hourCycle, firstWeekdayIndex } = useFormats();
  const [value, setValue] = useState<string>(initial.value);
  const isLocked = useIsLocked();
  const isInline = datePicker.presentation === 'inline';
  const picker = (
    <datePicker.View
      {...({ ...initial, value } as DatePickerValue)}
      localeTag={localeTag}
      is24HourClock={hourCycle === 'h23'}
      firstWeekdayIndex={firstWeekdayIndex}
      isDark={isDark}
      accentColor={colors.accent}
      onChange={isInline ? setValue : onClose}
      onDismiss={() => onClose()}
    />
  );
  if (!isInline) {
    // A native dialog is drawn above the lock screen. Unmounting the picker dismisses it.
    return isLocked ? null : picker;
  }
  return (
    <Sheet title={title}>
      {picker}
      <Button label={t`Done`} onPress={() => onClose(value)} />
    </Sheet>
  );
}

/** Resolves to `undefined` when the user dismisses the picker. */
type PickDateTime = <Initial extends DatePickerValue>(
  title: string,
  initial: Initial,
) => Promise<Initial['value'] | undefined>;

export function useDateTimePicker(): PickDateTime {
  const showDialog = useDialog();
  return (title, initial) =>
    showDialog<string>((closeDialog) => <PickerDialog title={title} initial={initial} onClose={closeDialog} />);
}
