import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { DayMark } from '@/domain/cycle/buildDayMarks';
import { DAYS_PER_WEEK, getDaysBetween, listDates, type LocalDate } from '@/domain/dates/localDate';
import { getMonthRange, getWeekStart } from '@/domain/dates/months';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { getDotsPath, type Point } from '@/ui/illustrations/arcGeometry';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const CELL_SIZE = 13;
const MAXIMUM_WEEK_COUNT = 6;

type MiniMonthProps = { monthStartDate: LocalDate; marks: ReadonlyMap<LocalDate, DayMark>; onPress: () => void };

export function MiniMonth({ monthStartDate, marks, onPress }: MiniMonthProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDateTitle, firstWeekdayIndex } = useFormats();
  const today = useToday();
  const leadingCellCount = getDaysBetween(getWeekStart(monthStartDate, firstWeekdayIndex), monthStartDate);
  const days = listDates(getMonthRange(monthStartDate)).map((date, index) => ({
    date,
    mark: marks.get(date),
    x: (((leadingCellCount + index) % DAYS_PER_WEEK) + 0.5) * CELL_SIZE,
    y: (Math.floor((leadingCellCount + index) / DAYS_PER_WEEK) + 0.5) * CELL_SIZE,
  }));

  function selectDays(...selectedMarks: DayMark[]): Point[] {
    return days.filter(({ mark }) => mark && selectedMarks.includes(mark));
  }

  const periodDays = selectDays('period', 'withdrawalBleed');
  const predictedDays = selectDays('predicted');
  const periodDayCount = periodDays.length;
  const predictedDayCount = predictedDays.length;
  const label = joinLabels(
    formatDateTitle(monthStartDate, 'monthWithYear'),
    periodDayCount > 0 && t({ message: plural(periodDayCount, { one: '# period day', other: '# period days' }) }),
    predictedDayCount > 0 &&
      t({ message: plural(predictedDayCount, { one: '# predicted day', other: '# predicted days' }) }),
  );
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={{ width: '33.33%', paddingHorizontal: 7, paddingVertical: 6, gap: 4 }}
    >
      <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDateTitle(monthStartDate, 'month')}
      </Text>
      <View style={{ aspectRatio: DAYS_PER_WEEK / MAXIMUM_WEEK_COUNT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DAYS_PER_WEEK * CELL_SIZE} ${MAXIMUM_WEEK_COUNT * CELL_SIZE}`}>
          <Path d={getDotsPath(days, 2.2)} fill={colors.border} />
          <Path d={getDotsPath(selectDays('fertile', 'ovulation'), 3.8)} fill={colors.fertile} opacity={0.5} />
          <Path d={getDotsPath(predictedDays, 4.4)} fill={colors.periodSoft} stroke={colors.period} strokeWidth={1} />
          <Path d={getDotsPath(periodDays, 4.9)} fill={colors.period} />
          <Path
            d={getDotsPath(
              days.filter(({ date }) => date === today),
              5.2,
            )}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </Touchable>
  );
}
