import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { type DayLogDraft, getDraftTemperature } from '@/domain/dayLog/dayLogDraft';
import { FEVER_MILLICELSIUS, isReadingDisturbed } from '@/domain/ovulation/findTemperatureRise';
import { fromMillicelsius, TEMPERATURE_MILLICELSIUS_LIMITS } from '@/domain/units/temperature';
import { UNIT_SYMBOLS } from '@/i18n/createNumberFormats';
import { getLimitsError } from '@/i18n/getLimitsError';
import { useFormats } from '@/i18n/LocaleProvider';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { TextField } from '@/ui/forms/TextField';
import { TEXT_STYLES } from '@/ui/theme/typography';

export type DraftFieldsProps = {
  draft: DayLogDraft;
  onChange: (fields: Partial<DayLogDraft>) => void;
  /** True after a rejected save, when errors show even in a focused field. */
  isSubmitted: boolean;
};

/** `isProminent` enlarges the field and focuses it on mount. */
export function TemperatureFields({
  draft,
  onChange,
  isSubmitted,
  isProminent,
}: DraftFieldsProps & { isProminent?: boolean }): ReactElement {
  const { t, i18n } = useLingui();
  const formats = useFormats();
  const [isFocused, setIsFocused] = useState(false);
  const { temperatureUnit, formatNumber } = formats;
  const millicelsius = getDraftTemperature(draft);
  const limitsError = getLimitsError(TEMPERATURE_MILLICELSIUS_LIMITS, formats.formatTemperature);
  const hasReading = typeof millicelsius === 'number';
  const isFever = hasReading && millicelsius >= FEVER_MILLICELSIUS;
  return (
    <>
      <TextField
        label={t`Waking temperature`}
        isProminent={isProminent}
        fontSize={isProminent ? TEXT_STYLES.display.fontSize : undefined}
        autoFocus={isProminent}
        inputMode="decimal"
        maxLength={10}
        suffix={UNIT_SYMBOLS[temperatureUnit]}
        value={
          draft.temperatureText ??
          (hasReading ? formatNumber(fromMillicelsius(millicelsius, temperatureUnit), 2, 1) : '')
        }
        error={millicelsius === null && (isSubmitted || !isFocused) ? i18n._(limitsError) : undefined}
        onChangeText={(temperatureText) => onChange({ temperatureText })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {hasReading && (
        <SwitchRow
          title={t`Disturbed reading`}
          subtitle={
            isFever
              ? t`A fever never counts toward ovulation.`
              : t`Illness, alcohol, poor sleep or an unusual time. It won’t count toward ovulation.`
          }
          isOn={isReadingDisturbed(millicelsius, draft.isTemperatureDisturbed)}
          isDisabled={isFever}
          onChange={(isTemperatureDisturbed) => onChange({ isTemperatureDisturbed })}
        />
      )}
    </>
  );
}
