import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { ChartDay } from '@/domain/conceive/buildTemperatureChart';
import type { LocalDate } from '@/domain/dates/localDate';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTheme } from '@/ui/theme/ThemeContext';

import { PLOT_MARGINS } from './chartLayout';

const ACTIVATION_DISTANCE = 8;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type DaySelection = { selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

type ChartDaySelectorProps = DaySelection & { days: readonly ChartDay[]; dayWidth: number };

/** One control over the whole plot: a tap or a drag selects the nearest of `days`, and a screen reader steps by one. */
export function ChartDaySelector({ days, dayWidth, selectedDate, onSelect }: ChartDaySelectorProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDate, formatTemperature } = useFormats();
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const { cycleDay, reading } = days[selectedIndex] as ChartDay;

  function selectNearestDay(dayIndex: number): void {
    const day = days[Math.max(0, dayIndex)] ?? (days.at(-1) as ChartDay);
    onSelect(day.date);
  }

  const tapGesture = useTapGesture({
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(selectNearestDay, Math.floor(x / dayWidth));
    },
  });
  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => {
      'worklet';
      scheduleOnRN(selectNearestDay, Math.floor(x / dayWidth));
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t`Temperature chart`}
        aria-valuetext={joinLabels(
          t`Cycle day ${cycleDay}`,
          formatDate(selectedDate, 'long'),
          reading ? formatTemperature(reading.millicelsius) : t`No reading`,
          reading?.type === 'disturbed' && t`Disturbed reading`,
        )}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectNearestDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.plot}
      >
        <View
          style={[
            styles.highlight,
            { left: selectedIndex * dayWidth, width: dayWidth, backgroundColor: colors.accent },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, bottom: 0, left: PLOT_MARGINS.left, right: PLOT_MARGINS.right },
  highlight: { flex: 1, borderRadius: 8, opacity: 0.16 },
});
