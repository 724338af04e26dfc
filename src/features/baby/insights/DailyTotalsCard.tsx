import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { EChartsOption } from 'echarts';
import { type ReactElement, useState } from 'react';

import type { CareCategory } from '@/domain/baby/baby';
import { getCareTotals } from '@/domain/baby/careTotals';
import type { CareDay } from '@/domain/baby/describeCareDay';
import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { CARE_CATEGORIES, CATEGORY_DEFINITIONS } from '@/features/baby/careCategories';
import { formatDayTotals } from '@/features/baby/careText';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Chart } from '@/ui/charts/Chart';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { Text } from '@/ui/Text';
import { TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

const METRICS = {
  feeds: { field: 'feedCount', divisor: 1, caption: msg`Feeds logged each day. Today isn’t over yet.` },
  diapers: { field: 'diaperCount', divisor: 1, caption: msg`Diapers logged each day. Today isn’t over yet.` },
  sleeps: {
    field: 'sleepMilliseconds',
    divisor: MILLISECONDS_PER_HOUR,
    caption: msg`Hours of sleep logged each day. Today isn’t over yet.`,
  },
} as const;

export function DailyTotalsCard({ days }: { days: readonly CareDay[] }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const formats = useFormats();
  const today = useToday();
  const [category, setCategory] = useState<CareCategory>('sleeps');
  const { field, divisor, caption } = METRICS[category];
  const dayTexts = days.map((day) =>
    joinLabels(formats.formatDate(day.date, 'long'), formatDayTotals(i18n, formats, day, category)),
  );
  const option: EChartsOption = {
    grid: { left: 26, right: 0, top: 10, bottom: 22 },
    xAxis: { type: 'category', data: days.map((day) => formats.formatDate(day.date, 'day')) },
    yAxis: { type: 'value', minInterval: 1, splitNumber: 3 },
    series: {
      type: 'bar',
      barWidth: '58%',
      itemStyle: { color: colors[TONES[CATEGORY_DEFINITIONS[category].tone].strong], borderRadius: 6 },
      data: days.map((day) => ({
        value: getCareTotals(day)[field] / divisor,
        itemStyle: { opacity: day.date === today ? 0.4 : 1 },
      })),
    },
  };
  return (
    <Card title={t`Daily totals`}>
      <SegmentedControl
        label={t`Daily totals`}
        options={CARE_CATEGORIES.map((value) => ({ value, label: i18n._(CATEGORY_DEFINITIONS[value].label) }))}
        value={category}
        onChange={setCategory}
      />
      <Chart label={dayTexts.join('. ')} option={option} height={170} />
      <Text variant="caption" color="textMuted">
        {i18n._(caption)}
      </Text>
    </Card>
  );
}
