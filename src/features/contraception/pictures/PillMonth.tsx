import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { findPackCell } from '@/domain/contraception/listPackCells';
import type { LocalDate } from '@/domain/dates/localDate';
import { getDayOfMonth, getMonthStart } from '@/domain/dates/months';
import { useToday } from '@/services/TodayProvider';
import { MonthGrid } from '@/ui/calendar/MonthGrid';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, MINIMUM_TOUCH_SIZE } from '@/ui/theme/metrics';

import { PillCell } from './PillCell';

/** A calendar month with the state of each day's pill. */
export function PillMonth({ log, monthStart }: { log: CourseLog; monthStart: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();

  function renderDay(date: LocalDate): ReactElement | null {
    if (getMonthStart(date) !== monthStart) {
      return null;
    }
    const text = String(getDayOfMonth(date));
    const cell = findPackCell(log, date, today);
    return cell ? (
      <PillCell
        cell={cell}
        text={text}
        isCurrent={date === today}
        onPress={() =>
          navigation.navigate('ContraceptionEntry', { courseId: log.course.id, date, eventId: cell.event?.id })
        }
      />
    ) : (
      <View aria-hidden style={styles.unscheduledDay}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {text}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <MonthGrid month={monthStart} renderDay={renderDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingBottom: 10 },
  unscheduledDay: {
    width: '100%',
    aspectRatio: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    maxHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
