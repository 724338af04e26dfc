import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';

import type { FertilityOutlook } from '@/domain/conceive/fertilityStage';
import { getCycleDay } from '@/domain/cycle/getCycleDay';
import { getDaysBetween, listDates, type LocalDate } from '@/domain/dates/localDate';
import { clampNumber } from '@/domain/units/limits';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { getBellCurvePath, getDotsPath } from '@/ui/illustrations/arcGeometry';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';

const HEIGHT = 88;
const TRACK_Y = 68;
const TRACK_WIDTH = 16;
const PEAK_Y = 10;
const MARGIN_PEAK_Y = 26;
// The track hides the low ends of the curve, so the curve is this much wider than the window on each side.
const CURVE_TAIL_DAYS = 3;
const MARKER_RADIUS = 16;
const INSET = MARKER_RADIUS + 2;

/** The cycle from left to right. The fertile window is a curve, and a wider one shows a calendar estimate's margin. */
export function CycleTimeline({ outlook, width }: { outlook: FertilityOutlook; width: number }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatDateRange } = useFormats();
  const today = useToday();
  const gradientId = useId();
  const { cycle, ovulation, fertileWindow, nextPeriod } = outlook;
  const cycleDates = listDates({ startDate: cycle.startDate, endDate: nextPeriod.startDate });
  const cycleDay = getCycleDay(cycle.startDate, today);
  const dates = formatDateRange(fertileWindow);

  function getX(date: LocalDate, offsetDays = 0): number {
    const fraction = (getDaysBetween(cycle.startDate, date) + offsetDays) / (cycleDates.length - 1);
    return INSET + clampNumber(fraction, 0, 1) * (width - 2 * INSET);
  }

  function getWindowPath(marginDays: number, peakY: number): string {
    return getBellCurvePath({
      startX: getX(fertileWindow.startDate, -CURVE_TAIL_DAYS - marginDays),
      endX: getX(fertileWindow.endDate, CURVE_TAIL_DAYS + marginDays),
      baselineY: TRACK_Y,
      peak: { x: getX(ovulation.date, -1), y: peakY },
    });
  }

  const segments = [
    { startDate: cycle.startDate, endDate: fertileWindow.startDate, color: colors.border },
    { startDate: fertileWindow.endDate, endDate: nextPeriod.startDate, color: colors.luteal },
    { startDate: cycle.startDate, endDate: cycle.period.expectedEndDate, color: colors.period },
    { ...fertileWindow, color: colors.fertile },
  ];
  const dayPoints = cycleDates.map((date) => ({ x: getX(date), y: TRACK_Y }));
  return (
    <View accessible role="img" aria-label={joinLabels(t`Cycle day ${cycleDay}`, t`Fertile days: ${dates}`)}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.fertile} stopOpacity={0.6} />
            <Stop offset="1" stopColor={colors.fertile} stopOpacity={0.15} />
          </LinearGradient>
        </Defs>
        {ovulation.evidence === 'calendar' && (
          <Path d={getWindowPath(nextPeriod.marginDays + 1, MARGIN_PEAK_Y)} fill={colors.fertileSoft} />
        )}
        <Path d={getWindowPath(0, PEAK_Y)} fill={`url(#${gradientId})`} />
        {segments.map(({ startDate, endDate, color }, index) => (
          <Path
            key={index}
            d={`M${getX(startDate)} ${TRACK_Y}H${getX(endDate, 0.01)}`}
            stroke={color}
            strokeWidth={TRACK_WIDTH}
            strokeLinecap="round"
          />
        ))}
        <Path d={getDotsPath(dayPoints, 1.3)} fill={colors.surface} />
        <Circle
          cx={getX(ovulation.date)}
          cy={TRACK_Y}
          r={4}
          stroke={colors.surface}
          strokeWidth={2}
          fill={colors.fertile}
        />
        <Circle
          cx={getX(nextPeriod.startDate)}
          cy={TRACK_Y}
          r={TRACK_WIDTH / 2}
          fill={colors.periodSoft}
          stroke={colors.period}
          strokeWidth={1.2}
          strokeDasharray="3 2"
        />
        <Circle
          cx={getX(today)}
          cy={TRACK_Y}
          r={MARKER_RADIUS}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={3}
        />
        <SvgText
          x={getX(today)}
          y={TRACK_Y + 5}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.semiBold}
          fontSize={14}
          fill={colors.surface}
        >
          {String(cycleDay)}
        </SvgText>
      </Svg>
    </View>
  );
}
