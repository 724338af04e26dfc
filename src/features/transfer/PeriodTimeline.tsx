import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { areRangesOverlapping, type DateRange, getDaysBetween } from '@/domain/dates/localDate';
import { fromMonthIndex, getYear, getYearRange, MONTHS_PER_YEAR } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import { ColumnLabels } from '@/ui/charts/ColumnLabels';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

const DAYS_PER_LEAP_YEAR = 366;
const YEAR_LABEL_WIDTH = 40;
const MONTH_DATES = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
  fromMonthIndex(2000 * MONTHS_PER_YEAR + index),
);

function toYearPercentage(dayCount: number): `${number}%` {
  return `${(dayCount / DAYS_PER_LEAP_YEAR) * 100}%`;
}

function YearRow({ year, periods }: { year: number; periods: readonly DateRange[] }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const yearRange = getYearRange(year);
  const visiblePeriods = periods.filter((period) => areRangesOverlapping(period, yearRange));
  const periodCount = visiblePeriods.filter(({ startDate }) => startDate >= yearRange.startDate).length;
  return (
    <Row
      accessible
      role="img"
      gap={0}
      aria-label={t`${year}: ${plural(periodCount, { one: '# period', other: '# periods' })}`}
    >
      <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.yearLabel}>
        {year}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        {visiblePeriods.map(({ startDate, endDate }) => {
          const left = toYearPercentage(getDaysBetween(yearRange.startDate, startDate));
          const width = toYearPercentage(getDaysBetween(startDate, endDate) + 1);
          return <View key={startDate} style={[styles.period, { left, width, backgroundColor: colors.period }]} />;
        })}
      </View>
    </Row>
  );
}

/** One row for each year in which a period starts, so that gaps and misread dates show before the import. */
export function PeriodTimeline({ periods }: { periods: readonly DateRange[] }): ReactElement | null {
  const { t } = useLingui();
  const { formatDateTitle } = useFormats();
  const years = [...new Set(periods.map(({ startDate }) => getYear(startDate)))];
  if (years.length === 0) {
    return null;
  }
  return (
    <Card title={t`Periods by year`}>
      <Column gap={6}>
        {years.map((year) => (
          <YearRow key={year} year={year} periods={periods} />
        ))}
        <View style={styles.monthAxis}>
          <ColumnLabels labels={MONTH_DATES.map((date) => formatDateTitle(date, 'monthNarrow'))} />
        </View>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  yearLabel: { width: YEAR_LABEL_WIDTH },
  track: { flex: 1, height: 20, borderRadius: 6, overflow: 'hidden' },
  period: { position: 'absolute', top: 3, bottom: 3, minWidth: 4, borderRadius: 2 },
  monthAxis: { marginLeft: YEAR_LABEL_WIDTH },
});
