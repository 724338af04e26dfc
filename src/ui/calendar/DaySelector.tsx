import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates/localDate';
import { getDayOfMonth, isSameMonth } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, MINIMUM_TOUCH_SIZE, PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

import { MonthGrid } from './MonthGrid';
import { MonthNavigator } from './MonthNavigator';

type DaySelectorProps = {
  initialMonth: LocalDate;
  role: 'radio' | 'checkbox';
  color: 'accent' | 'period';
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  isDateSelected: (date: LocalDate) => boolean;
  onPressDate: (date: LocalDate) => void;
};

/** An inline calendar for choosing one day or ticking several. */
export function DaySelector(props: DaySelectorProps): ReactElement {
  const { initialMonth, role, color, minimumDate, maximumDate, isDateSelected, onPressDate } = props;
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const today = useToday();
  const [month, setMonth] = useState(initialMonth);

  function renderDay(date: LocalDate): ReactElement | null {
    if (!isSameMonth(date, month)) {
      return null;
    }
    const isSelected = isDateSelected(date);
    const isDisabled = date < (minimumDate ?? date) || date > (maximumDate ?? date);
    return (
      <Touchable
        role={role}
        label={formatDate(date, 'longWithYear')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPressDate(date)}
        style={styles.target}
      >
        <View
          style={[
            styles.circle,
            date === today && { borderWidth: 1.5, borderColor: colors.text },
            isSelected && { backgroundColor: colors[color] },
          ]}
        >
          <Text
            variant={isSelected ? 'label' : 'bodyStrong'}
            color={isSelected ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <MonthNavigator month={month} minimumDate={minimumDate} maximumDate={maximumDate} onChange={setMonth}>
      <MonthGrid month={month} renderDay={renderDay} />
    </MonthNavigator>
  );
}

const styles = StyleSheet.create({
  target: { height: MINIMUM_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 36, height: 36, borderRadius: PILL_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
