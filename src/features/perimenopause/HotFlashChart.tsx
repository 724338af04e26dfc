import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { SymptomTrends } from '@/domain/perimenopause/buildSymptomTrends';
import { useFormats } from '@/i18n/LocaleProvider';

import { TrendChart } from './TrendChart';

// A single hot flash must not fill the plot.
const MINIMUM_SCALE_COUNT = 4;

export function HotFlashChart({ trends }: { trends: SymptomTrends }): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormats();
  const counts = trends.buckets.map(({ meanHotFlashCount }) => Math.ceil(meanHotFlashCount ?? 0));
  const maximumCount = Math.max(MINIMUM_SCALE_COUNT, ...counts);

  function formatDailyCount(value: number): string {
    const count = formatNumber(value, 1);
    return t`${count} a day`;
  }

  return (
    <TrendChart
      label={t`Hot flashes`}
      trends={trends}
      measure="meanHotFlashCount"
      scaleLabel={formatDailyCount(maximumCount)}
      createBar={(count) => ({ fraction: count / maximumCount, color: 'period' })}
      formatValue={formatDailyCount}
    />
  );
}
