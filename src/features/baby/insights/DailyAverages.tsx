import { useLingui } from '@lingui/react/macro';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

import { getDailyMean, getLongestSleepMilliseconds } from '@/domain/baby/careTotals';
import type { CareDay } from '@/domain/baby/describeCareDay';
import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { formatDuration } from '@/i18n/formatDuration';
import { useFormats } from '@/i18n/LocaleProvider';
import { Grid } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { StatTile } from '@/ui/StatTile';

/** One tile for each figure that `days` has entries for. */
export function DailyAverages({ days }: { days: readonly CareDay[] }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatNumber, formatVolume } = useFormats();

  function formatHours(milliseconds: number): string {
    const hours = formatNumber(milliseconds / MILLISECONDS_PER_HOUR, 1);
    return milliseconds < MILLISECONDS_PER_HOUR ? formatDuration(i18n, milliseconds) : t`${hours} h`;
  }

  function formatCount(count: number): string {
    return formatNumber(count, 1);
  }

  const figures = [
    {
      label: t`Sleep a day`,
      icon: Moon,
      tone: 'accent',
      value: getDailyMean(days, 'sleepMilliseconds'),
      formatValue: formatHours,
    },
    {
      label: t`Longest sleep`,
      icon: MoonStar,
      tone: 'accent',
      value: getLongestSleepMilliseconds(days),
      formatValue: formatHours,
    },
    {
      label: t`Feeds a day`,
      icon: Utensils,
      tone: 'warning',
      value: getDailyMean(days, 'feedCount'),
      formatValue: formatCount,
    },
    {
      label: t`Diapers a day`,
      icon: Droplets,
      tone: 'fertile',
      value: getDailyMean(days, 'diaperCount'),
      formatValue: formatCount,
    },
    {
      label: t`Breast a day`,
      icon: Heart,
      tone: 'warning',
      value: getDailyMean(days, 'breastMilliseconds'),
      formatValue: formatHours,
    },
    {
      label: t`Bottle a day`,
      icon: Milk,
      tone: 'warning',
      value: getDailyMean(days, 'bottleMilliliters'),
      formatValue: formatVolume,
    },
  ] as const;

  if (figures.every(({ value }) => value === null)) {
    return <Notice tone="neutral" message={t`Averages appear after your first full day of entries.`} />;
  }
  return (
    <Grid>
      {figures.map(
        ({ value, formatValue, ...tile }) =>
          value !== null && <StatTile key={tile.label} value={formatValue(value)} {...tile} />,
      )}
    </Grid>
  );
}
