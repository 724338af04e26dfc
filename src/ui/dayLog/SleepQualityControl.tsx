import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { SLEEP_QUALITY_LABELS } from '@/i18n/dayLogLabels';
import { SegmentedControl } from '@/ui/SegmentedControl';

type SleepQualityControlProps = { value: number | undefined; onChange: (sleepQuality: number | undefined) => unknown };

/** Pressing the selected level clears it. */
export function SleepQualityControl({ value, onChange }: SleepQualityControlProps): ReactElement {
  const { t, i18n } = useLingui();
  const options = SLEEP_QUALITY_LABELS.map((label, index) => ({ value: index + 1, label: i18n._(label) }));
  return (
    <SegmentedControl
      label={t`Sleep quality`}
      options={options}
      value={value}
      onChange={(level) => onChange(level === value ? undefined : level)}
    />
  );
}
