import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { toLocalDate } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';
import { getDueDate, getGestationalAge, LAST_WEEK_NUMBER } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { formatGestationalAge, formatWeekNumber } from '@/i18n/pregnancyLabels';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { useTimeZone } from '@/services/TodayProvider';
import { useOngoingPregnancy, usePregnancyEntries } from '@/storage/pregnancyHooks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

export function PregnancyDayDetails({ date }: { date: LocalDate }): ReactElement | null {
  const pregnancy = useOngoingPregnancy();
  return pregnancy ? <DayRows pregnancy={pregnancy} date={date} /> : null;
}

function DayRows({ pregnancy, date }: { pregnancy: Pregnancy; date: LocalDate }): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { formatClockTime } = useInstantFormats();
  const timeZone = useTimeZone();
  const pregnancyId = pregnancy.id;
  const appointments = usePregnancyEntries('appointments', pregnancyId).filter(
    ({ startsAt }) => toLocalDate(startsAt, timeZone) === date,
  );
  const age = getGestationalAge(pregnancy, date);
  const isInPregnancy = date >= pregnancy.gestationalStartDate && age.weekNumber <= LAST_WEEK_NUMBER;
  if (!isInPregnancy && appointments.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {isInPregnancy && (
        <ListRow
          icon={Sprout}
          tone="fertile"
          title={date === getDueDate(pregnancy) ? t`Estimated due date` : formatWeekNumber(i18n, age.weekNumber)}
          subtitle={formatGestationalAge(i18n, age)}
          onPress={() => navigation.navigate('PregnancyWeek', { weekNumber: age.weekNumber })}
        />
      )}
      {appointments.map(({ id, title, startsAt }) => (
        <ListRow
          key={id}
          icon={Stethoscope}
          title={title}
          subtitle={formatClockTime(startsAt)}
          onPress={() => navigation.navigate('Appointment', { pregnancyId, appointmentId: id })}
        />
      ))}
      <ListRow
        icon={CalendarPlus}
        tone="neutral"
        title={t`Add an appointment`}
        onPress={() => navigation.navigate('Appointment', { pregnancyId, date })}
      />
    </ListGroup>
  );
}
