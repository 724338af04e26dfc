import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { ChartDay } from '@/domain/conceive/buildTemperatureChart';
import type { LocalDate } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTheme } from '@/ui/theme/ThemeContext';
import { joinLabels, Touchable } from '@/ui/Touchable';

import { PLOT_MARGINS } from './chartLayout';

const ACTIVATION_DISTANCE = 8;

export type DaySelection = { selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

type ChartDaySelectorProps = DaySelection & { days: readonly ChartDay[]; dayWidth: number };

/** Covers the plot with one control per day. Dragging across it also selects. */
export function ChartDaySelector({ days, dayWidth, selectedDate, onSelect }: ChartDaySelectorProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate, formatTemperature } = useFormats();
  // Releasing a mouse after a drag presses the day on which the drag began. That press is ignored.
  const [hasDragged, setHasDragged] = useState(false);

  function selectDraggedDay(x: number): void {
    setHasDragged(true);
    const day = days[Math.floor(x / dayWidth)];
    if (day) {
      onSelect(day.date);
    }
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => {
      'worklet';
      scheduleOnRN(selectDraggedDay, x);
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View role="radiogroup" aria-label={t`Temperature chart`} style={styles.days}>
        {days.map(({ date, cycleDay, reading }) => (
          <Touchable
            key={date}
            role="radio"
            label={joinLabels(
              t`Cycle day ${cycleDay}`,
              formatDate(date, 'long'),
              reading ? formatTemperature(reading.millicelsius) : t`No reading`,
              reading?.type === 'disturbed' && t`Disturbed reading`,
            )}
            aria-checked={date === selectedDate}
            onPressIn={() => setHasDragged(false)}
            onPress={() => (hasDragged ? setHasDragged(false) : onSelect(date))}
            style={{ width: dayWidth }}
          >
            {date === selectedDate && <View style={[styles.highlight, { backgroundColor: colors.accent }]} />}
          </Touchable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  days: { position: 'absolute', top: 0, bottom: 0, left: PLOT_MARGINS.left, flexDirection: 'row' },
  highlight: { flex: 1, borderRadius: 8, opacity: 0.16 },
});
