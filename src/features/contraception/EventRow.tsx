import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContraceptionEvent } from '@/domain/contraception/contraception';
import { isEventLate } from '@/domain/contraception/isEventLate';
import { getPackDay } from '@/domain/contraception/packSchedule';
import { toLocalDate, toLocalTime } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';
import { getDayOfMonth } from '@/domain/dates/months';
import { getEventLabel } from '@/i18n/contraceptionLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { Icon } from '@/ui/Icon';
import { useRowStyle } from '@/ui/ListGroup';
import { RowContent } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

function DateTile({ date, tone }: { date: LocalDate; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { formatDateTitle } = useFormats();
  const { strong, soft } = TONES[tone];
  return (
    <View style={[styles.dateTile, { backgroundColor: colors[soft] }]}>
      <Text variant="footnote" color={strong} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDateTitle(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" color={strong} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.dayNumber}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

export function EventRow({ event }: { event: ContraceptionEvent }): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const rowStyle = useRowStyle();
  const { formatDateTitle, formatTime } = useFormats();
  const timeZone = useTimeZone();
  const { id: eventId, courseId, date, type, occurredAt } = event;
  const course = useRecord('contraceptionCourses', courseId);
  if (!course) {
    return null;
  }
  const pillNumber = course.method === 'pill' ? getPackDay(course, date)?.dayNumber : undefined;
  const title = pillNumber === undefined ? i18n._(getEventLabel(course.method, type)) : t`Pill ${pillNumber} taken`;
  const lateText = isEventLate(course.method, event) ? t({ message: 'Late', context: 'pill' }) : undefined;
  const eventDate = occurredAt === undefined ? date : toLocalDate(occurredAt, timeZone);
  const timeText = occurredAt === undefined ? undefined : formatTime(toLocalTime(occurredAt, timeZone));
  const typeTone = type === 'removed' ? 'neutral' : 'accent';
  return (
    <Touchable
      label={joinLabels(title, lateText, formatDateTitle(eventDate, 'shortWithWeekday'), timeText)}
      onPress={() => navigation.navigate('ContraceptionEntry', { courseId, date, eventId })}
      style={rowStyle}
    >
      <DateTile date={eventDate} tone={lateText ? 'warning' : typeTone} />
      <RowContent title={title} subtitle={lateText ? `${timeText} · ${lateText}` : timeText} />
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dateTile: { width: 48, alignItems: 'center', paddingTop: 6, paddingBottom: 3, borderRadius: 14 },
  dayNumber: { marginTop: -3 },
});
