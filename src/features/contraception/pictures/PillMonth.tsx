import { useLingui } from '@lingui/react/macro';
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
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';

import { PILL_STATE_LABELS, PillCell } from './PillCell';
import { PillDisc } from './PillDisc';

const LEGEND_STATES = ['taken', 'late', 'notLogged', 'break'] as const;

export function PillLegend(): ReactElement {
  const { i18n } = useLingui();
  return (
    <Row aria-hidden isWrapping gap={14} style={styles.legend}>
      {LEGEND_STATES.map((state) => (
        <Row key={state} gap={6}>
          <View style={styles.legendDisc}>
            <PillDisc state={state} text="" />
          </View>
          <Text variant="caption" color="textMuted">
            {i18n._(PILL_STATE_LABELS[state])}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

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
  unscheduledDay: { flexGrow: 1, minHeight: 28, alignItems: 'center', justifyContent: 'center' },
  legend: { rowGap: 6 },
  legendDisc: { width: 20, height: 20 },
});
