import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { APP_NAME } from '@/domain/appName';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import type { ReminderContent } from '@/domain/reminders/reminder';
import { getCalendarTitle, getEventTitle } from '@/i18n/calendarTexts';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { getReminderText } from '@/i18n/reminderTexts';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { FontScaleLimitContext } from '@/ui/FontScaleLimitContext';
import { IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

const EXAMPLE_DAY_COUNT = 2;

function NotificationExample({ content, isDiscreet }: { content: ReminderContent; isDiscreet: boolean }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const formats = useFormats();
  const timeZone = useTimeZone();
  const { title, body } = getReminderText(content, { i18n, formats, timeZone, isDiscreet });
  return (
    <Row
      accessible
      role="img"
      aria-label={joinLabels(t`Example notification`, title, body)}
      style={[styles.example, { backgroundColor: colors.surface }]}
    >
      <IconTile icon={Moon} size={38} />
      <Column gap={0} isFlexible>
        <Text variant="footnote" color="textMuted">
          {APP_NAME}
        </Text>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{body}</Text>
      </Column>
    </Row>
  );
}

function EventExample({ date, isDiscreet }: { date: LocalDate; isDiscreet: boolean }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const title = getEventTitle('period', { i18n, isDiscreet });
  return (
    <Row
      accessible
      role="img"
      aria-label={joinLabels(t`Example calendar event`, title)}
      style={[styles.example, { backgroundColor: colors.surface }]}
    >
      <Column gap={0} align="center" style={styles.date}>
        <Text variant="footnote" color="textMuted">
          {formatDate(date, 'weekdayShort')}
        </Text>
        <Text variant="heading">{formatDate(date, 'day')}</Text>
      </Column>
      <Column gap={0} isFlexible style={[styles.event, { borderLeftColor: colors.accent }]}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {getCalendarTitle({ i18n, isDiscreet })}
        </Text>
      </Column>
    </Row>
  );
}

type DiscreetPreviewProps = {
  isDiscreet: boolean;
  /** Limits the picture to one of the two examples. */
  only?: 'notification' | 'calendarEvent';
  /** Replaces the default example, a period reminder. */
  reminder?: ReminderContent;
  /** Replaces the example's predicted start. */
  date?: LocalDate;
};

/** A notification and a calendar event, with the texts that the device would show. */
export function DiscreetPreview({ isDiscreet, only, reminder, date }: DiscreetPreviewProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const startDate = date ?? addDays(today, EXAMPLE_DAY_COUNT);
  const content = reminder ?? {
    type: 'periodSoon',
    startDate,
    marginDays: EXAMPLE_DAY_COUNT,
    isWithdrawalBleed: false,
  };
  return (
    <Card tone="accent" gap={10} style={{ overflow: 'hidden', paddingTop: 22, paddingBottom: 46 }}>
      <View aria-hidden style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 0 350 90" preserveAspectRatio="none">
          <Path d="M0 30C60 0 110 50 180 28S290 0 350 18V90H0Z" fill={colors.accent} opacity={0.2} />
          <Path d="M0 62C70 34 130 66 200 72S300 66 350 48V90H0Z" fill={colors.accent} opacity={0.55} />
        </Svg>
      </View>
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        {only !== 'calendarEvent' && <NotificationExample content={content} isDiscreet={isDiscreet} />}
        {only !== 'notification' && <EventExample date={startDate} isDiscreet={isDiscreet} />}
      </FontScaleLimitContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 90 },
  example: { borderRadius: 18, padding: 12, boxShadow: '0 4px 14px rgba(42, 30, 38, 0.12)' },
  date: { minWidth: 38 },
  event: { borderLeftWidth: 3, paddingLeft: 10 },
});
