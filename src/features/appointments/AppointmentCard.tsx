import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '@/domain/dates/instant';
import { getDayOfMonth } from '@/domain/dates/months';
import { getGestationalAge } from '@/domain/pregnancy/gestation';
import type { Appointment, Pregnancy } from '@/domain/pregnancy/pregnancy';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatGestationalAge } from '@/i18n/pregnancyLabels';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { useTimeZone } from '@/services/TodayProvider';
import { useCardStyle } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS } from '@/ui/theme/metrics';
import { TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

type AppointmentCardProps = { appointment: Appointment; pregnancy: Pregnancy; isUpcoming: boolean };

export function AppointmentCard({ appointment, pregnancy, isUpcoming }: AppointmentCardProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { formatClockTime } = useInstantFormats();
  const cardStyle = useCardStyle();
  const { id, title, note, startsAt, reminderLeadMinutes } = appointment;
  const date = toLocalDate(startsAt, useTimeZone());
  const { strong, soft } = TONES[isUpcoming ? 'accent' : 'neutral'];
  const timeText = `${formatDate(date, 'weekdayShort')} ${formatClockTime(startsAt)}`;
  const ageText = date <= (pregnancy.endDate ?? date) && formatGestationalAge(i18n, getGestationalAge(pregnancy, date));
  const hasReminder = isUpcoming && reminderLeadMinutes !== undefined;
  return (
    <Touchable
      label={joinLabels(title, formatDate(date, 'long'), timeText, ageText, hasReminder && t`Reminder on`, note)}
      onPress={() => navigation.navigate('Appointment', { pregnancyId: pregnancy.id, appointmentId: id })}
      style={[cardStyle, styles.card]}
    >
      <Row>
        <View style={[styles.date, { backgroundColor: colors[soft] }]}>
          <Text variant="footnote" color={strong}>
            {formatDate(date, 'monthShort')}
          </Text>
          <Text variant="heading" color={strong}>
            {getDayOfMonth(date)}
          </Text>
        </View>
        <Column gap={1} isFlexible>
          <Text variant="label">{title}</Text>
          <Row isWrapping gap={0} style={{ columnGap: 8 }}>
            <Text variant="captionStrong" color={strong}>
              {timeText}
            </Text>
            {ageText && (
              <Text variant="caption" color="textMuted">
                {ageText}
              </Text>
            )}
          </Row>
        </Column>
        {hasReminder && <Icon icon={Bell} size={18} color="textMuted" />}
      </Row>
      {note !== undefined && (
        <Text color="textMuted" numberOfLines={3}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  date: { minWidth: 52, padding: 6, borderRadius: CONTROL_RADIUS, alignItems: 'center' },
});
