import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { type Instant, MILLISECONDS_PER_MINUTE, toLocalDate } from '@/domain/dates/instant';
import { DAYS_PER_WEEK, getDaysBetween } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { ToolTile } from '@/ui/pregnancy/ToolTile';

export function AppointmentTile({ pregnancyId }: { pregnancyId: string }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { formatDay, formatClockTime } = useInstantFormats();
  const today = useToday();
  const timeZone = useTimeZone();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const nextAppointment = usePregnancyEntries('appointments', pregnancyId).find(({ startsAt }) => startsAt >= now);

  function formatStart(startsAt: Instant): string {
    const date = toLocalDate(startsAt, timeZone);
    if (getDaysBetween(today, date) >= DAYS_PER_WEEK) {
      return formatDay(startsAt);
    }
    return `${date === today ? t`Today` : formatDate(date, 'weekdayShort')} ${formatClockTime(startsAt)}`;
  }

  return (
    <ToolTile
      title={nextAppointment?.title ?? t`Appointments`}
      caption={nextAppointment ? formatStart(nextAppointment.startsAt) : t`None planned`}
      icon={Stethoscope}
      tone="accent"
      onPress={() => navigation.navigate('Appointments')}
    />
  );
}
