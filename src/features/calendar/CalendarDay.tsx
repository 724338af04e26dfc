import { useLingui } from '@lingui/react/macro';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayMark } from '@/domain/cycle/buildDayMarks';
import type { LocalDate } from '@/domain/dates/localDate';
import { getDayOfMonth } from '@/domain/dates/months';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, MINIMUM_TOUCH_SIZE, PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

import { DAY_MARK_STYLES, getRingStyle } from './dayMarkStyles';

type CalendarDayProps = {
  date: LocalDate;
  mark: DayMark | undefined;
  isBandStart: boolean;
  isBandEnd: boolean;
  isInMonth: boolean;
  isSelected: boolean;
  hasAppointment: boolean;
  onSelect: (date: LocalDate) => void;
};

export function CalendarDay({
  date,
  mark,
  isBandStart,
  isBandEnd,
  isInMonth,
  isSelected,
  hasAppointment,
  onSelect,
}: CalendarDayProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const isToday = useToday() === date;
  const hasLog = useRecord('dayLogs', date) !== undefined;
  const markStyle = mark && DAY_MARK_STYLES[mark];
  const textColor = isSelected ? 'background' : (markStyle?.textColor ?? (isInMonth ? 'text' : 'textMuted'));
  const label = joinLabels(
    formatDate(date, 'full'),
    isToday && t`Today`,
    markStyle && i18n._(markStyle.spokenLabel),
    hasLog && t`Has a log`,
    hasAppointment && t`Appointment`,
  );
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      {markStyle?.bandColor && (
        <View
          style={[
            styles.band,
            isBandStart && styles.bandStart,
            isBandEnd && styles.bandEnd,
            { backgroundColor: colors[markStyle.bandColor] },
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          markStyle && getRingStyle(markStyle, colors),
          isToday && { borderWidth: 2, borderStyle: 'solid', borderColor: colors.text },
          isSelected && { backgroundColor: colors.text },
        ]}
      >
        <Text
          variant={markStyle ? 'label' : 'bodyStrong'}
          color={textColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.number}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      {hasLog && <View style={[styles.logDot, { backgroundColor: colors[textColor] }]} />}
      {hasAppointment && (
        <View style={[styles.appointmentBadge, { backgroundColor: colors.accent }]}>
          <Icon icon={Stethoscope} size={11} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const BAND_RADIUS = 20;

const styles = StyleSheet.create({
  target: { height: MINIMUM_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  // Overlapping its neighbors by half a point prevents hairline seams at fractional cell widths.
  band: { position: 'absolute', top: 2, bottom: 2, left: -0.5, right: -0.5 },
  bandStart: { left: 1, borderTopLeftRadius: BAND_RADIUS, borderBottomLeftRadius: BAND_RADIUS },
  bandEnd: { right: 1, borderTopRightRadius: BAND_RADIUS, borderBottomRightRadius: BAND_RADIUS },
  circle: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 15 },
  logDot: { position: 'absolute', bottom: 7, width: 4, height: 4, borderRadius: 2 },
  appointmentBadge: { position: 'absolute', top: -2, right: 0, padding: 3, borderRadius: PILL_RADIUS },
});
