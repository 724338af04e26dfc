import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { isQuantityValid } from '@/domain/baby/entryValidation';
import { parseQuantity } from '@/domain/baby/parseQuantity';
import type { Limits } from '@/domain/units/limits';
import type { DisplayUnit } from '@/features/baby/displayUnits';
import { getLimitsError } from '@/i18n/getLimitsError';
import { useFormats } from '@/i18n/LocaleProvider';
import { TextField } from '@/ui/forms/TextField';

export const MAXIMUM_NUMBER_LENGTH = 10;

/** `value` is in stored units. It changes only when the text does, so rounding for display never alters it. */
export type QuantityProps = { value: number | undefined; onChange: (value: number | undefined) => void };

type QuantityFieldProps = QuantityProps & {
  label: string;
  unit: DisplayUnit;
  limits: Limits;
  parseText?: typeof parseQuantity;
};

export function QuantityField({
  label,
  unit,
  limits,
  value,
  onChange,
  parseText = parseQuantity,
}: QuantityFieldProps): ReactElement {
  const { i18n } = useLingui();
  const { formatNumber } = useFormats();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useState(
    value === undefined || Number.isNaN(value) ? '' : formatNumber(value / unit.factor, unit.fractionDigitCount),
  );

  function handleChangeText(newText: string): void {
    setText(newText);
    onChange(parseText(newText, unit.factor));
  }

  return (
    <TextField
      isProminent
      label={label}
      inputMode="decimal"
      maxLength={MAXIMUM_NUMBER_LENGTH}
      suffix={unit.symbol}
      value={text}
      error={
        isFocused || isQuantityValid(value, limits) ? undefined : i18n._(getLimitsError(limits, unit.formatQuantity))
      }
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
