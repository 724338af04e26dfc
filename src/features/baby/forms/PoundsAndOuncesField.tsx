import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { GROWTH_LIMITS } from '@/domain/baby/baby';
import { isQuantityValid } from '@/domain/baby/entryValidation';
import { parsePoundsAndOunces } from '@/domain/baby/parseQuantity';
import { toPoundsAndOunces } from '@/domain/units/measures';
import { UNIT_SYMBOLS } from '@/i18n/createNumberFormats';
import { getLimitsError } from '@/i18n/getLimitsError';
import { useFormats } from '@/i18n/LocaleProvider';
import { FieldError } from '@/ui/forms/FieldError';
import { TextField } from '@/ui/forms/TextField';
import { Column, Grid } from '@/ui/layout';

import { MAXIMUM_NUMBER_LENGTH, type QuantityProps } from './QuantityField';

const UNITS = ['pound', 'ounce'] as const;

export function PoundsAndOuncesField({ value: grams, onChange }: QuantityProps): ReactElement {
  const { t, i18n } = useLingui();
  const { formatNumber, formatWeight } = useFormats();
  const [isFocused, setIsFocused] = useState(false);
  const [texts, setTexts] = useState(() => {
    const weight = grams === undefined ? undefined : toPoundsAndOunces(grams);
    return weight
      ? { pound: formatNumber(weight.pounds), ounce: formatNumber(weight.ounces, 1) }
      : { pound: '', ounce: '' };
  });
  const labels = { pound: t`Weight`, ounce: t`Ounces` };

  function updateTexts(newTexts: typeof texts): void {
    setTexts(newTexts);
    onChange(parsePoundsAndOunces(newTexts.pound, newTexts.ounce));
  }

  return (
    <Column gap={6}>
      <Grid minimumItemWidth={110} gap={8}>
        {UNITS.map((unit) => (
          <TextField
            key={unit}
            isProminent
            label={labels[unit]}
            inputMode="decimal"
            maxLength={MAXIMUM_NUMBER_LENGTH}
            suffix={UNIT_SYMBOLS[unit]}
            value={texts[unit]}
            onChangeText={(text) => updateTexts({ ...texts, [unit]: text })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        ))}
      </Grid>
      {!isFocused && !isQuantityValid(grams, GROWTH_LIMITS.weightGrams) && (
        <FieldError message={i18n._(getLimitsError(GROWTH_LIMITS.weightGrams, formatWeight))} />
      )}
    </Column>
  );
}
