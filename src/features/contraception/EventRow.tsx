import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { ContraceptionEvent } from '@/domain/contraception/contraception';
import { isEventLate } from '@/domain/contraception/isEventLate';
import { getPackDay } from '@/domain/contraception/packSchedule';
import { toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { getEventLabel } from '@/i18n/contraceptionLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';
import { joinLabels } from '@/ui/Touchable';

export function EventRow({ event }: { event: ContraceptionEvent }): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { formatDateTitle, formatTime } = useFormats();
  const timeZone = useTimeZone();
  const { id: eventId, courseId, date, type, occurredAt } = event;
  const course = useRecord('contraceptionCourses', courseId);
  if (!course) {
    return null;
  }
  const isLate = isEventLate(course.method, event);
  const pillNumber = course.method === 'pill' ? getPackDay(course, date)?.dayNumber : undefined;
  const hasTime = occurredAt !== undefined;
  return (
    <ListRow
      icon={isLate ? Clock : Check}
      tone={isLate ? 'warning' : 'accent'}
      title={pillNumber === undefined ? i18n._(getEventLabel(course.method, type)) : t`Pill ${pillNumber} taken`}
      subtitle={joinLabels(
        formatDateTitle(hasTime ? toLocalDate(occurredAt, timeZone) : date, 'shortWithWeekday'),
        hasTime && formatTime(toLocalTime(occurredAt, timeZone)),
      )}
      value={isLate ? t({ message: 'Late', context: 'pill' }) : undefined}
      onPress={() => navigation.navigate('ContraceptionEntry', { courseId, date, eventId })}
    />
  );
}
