import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates/localDate';
import { listMonthWeeks } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { ColumnLabels } from '@/ui/charts/ColumnLabels';

type MonthGridProps = {
  /** Any date in the month. */
  month: LocalDate;
  /** Also called for the days of adjacent months that complete the first and last week. */
  renderDay: (date: LocalDate, columnIndex: number) => ReactNode;
};

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  const { firstWeekdayIndex, formatDateTitle } = useFormats();
  const weeks = listMonthWeeks(month, firstWeekdayIndex);
  const [firstWeek = []] = weeks;
  return (
    <View style={styles.grid}>
      <ColumnLabels variant="caption" labels={firstWeek.map((date) => formatDateTitle(date, 'weekdayNarrow'))} />
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={date} style={styles.cell}>
              {renderDay(date, columnIndex)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
