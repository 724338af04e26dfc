import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { getDueTime } from '@/domain/contraception/doseTime';
import { REPEAT_DELAY_MINUTES } from '@/domain/reminders/listDoseReminders';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { ListRow } from '@/ui/ListRow';

type DoseReminderRowProps = {
  course: ContraceptionCourse;
  /** True when the device may not deliver reminders. The row then leads to the explanation. */
  hasProblem?: boolean;
};

export function DoseReminderRow({ course, hasProblem = false }: DoseReminderRowProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const time = useFormats().formatTime(getDueTime(course, useToday(), useTimeZone()));
  if (!course.isReminderEnabled) {
    return (
      <ListRow
        icon={BellOff}
        tone="neutral"
        title={t`Reminder is off`}
        onPress={() => navigation.navigate('ContraceptionReminder')}
      />
    );
  }
  const repeatText = course.isRepeatReminderEnabled
    ? t`Again after ${REPEAT_DELAY_MINUTES} minutes if not logged`
    : t`Once, with no repeat`;
  return (
    <ListRow
      icon={hasProblem ? BellOff : Bell}
      tone={hasProblem ? 'warning' : 'accent'}
      title={t`Reminder at ${time}`}
      subtitle={hasProblem ? t`It may not arrive. See why.` : repeatText}
      onPress={() => navigation.navigate(hasProblem ? 'Reminders' : 'ContraceptionReminder')}
    />
  );
}
