import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { CYCLE_LENGTH_LIMITS, LUTEAL_LENGTH_LIMITS, PERIOD_LENGTH_LIMITS } from '@/domain/profile/profile';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { useProfile } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { StepperRow } from '@/ui/forms/Stepper';

type DayCountField = 'usualCycleLengthDays' | 'usualPeriodLengthDays' | 'lutealLengthDays';

const SETTINGS: Record<
  DayCountField,
  { label: MessageDescriptor; description: MessageDescriptor; minimum: number; maximum: number }
> = {
  usualCycleLengthDays: {
    label: msg`Usual cycle length`,
    description: msg`From one period’s start to the next`,
    ...CYCLE_LENGTH_LIMITS,
  },
  usualPeriodLengthDays: {
    label: msg`Usual period length`,
    description: msg`How many days you bleed`,
    ...PERIOD_LENGTH_LIMITS,
  },
  lutealLengthDays: {
    label: msg`Luteal phase`,
    description: msg`From ovulation to period`,
    ...LUTEAL_LENGTH_LIMITS,
  },
};

/** A stepper that saves `field` of the profile on each press. */
export function DayCountSetting({ field }: { field: DayCountField }): ReactElement {
  const { i18n } = useLingui();
  const patchProfile = usePatchSettings('profile');
  const dayCount = useProfile()[field];
  const { label, description, ...limits } = SETTINGS[field];
  return (
    <StepperRow
      {...limits}
      label={i18n._(label)}
      description={i18n._(description)}
      value={dayCount}
      valueText={i18n._(getDayCountMessage(dayCount))}
      onChange={(value) => patchProfile({ [field]: value })}
    />
  );
}
