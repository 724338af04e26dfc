import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { sliceByDateRange } from '@/domain/collections/binarySearch';
import { findDose, findDoseEvent } from '@/domain/contraception/doseSchedule';
import { findActiveCourse } from '@/domain/contraception/findActiveCourse';
import type { LocalDate } from '@/domain/dates/localDate';
import { DOSE_ACTION_LABELS } from '@/i18n/contraceptionLabels';
import { useToday } from '@/services/TodayProvider';
import { useCourseLog } from '@/storage/contraceptionHooks';
import { useRecords } from '@/storage/readHooks';
import { Card } from '@/ui/Card';

import { formatCourseSummary } from './courseLabels';
import { EventRow } from './EventRow';
import { MethodRow } from './MethodRow';

function UnloggedDoseRow({ date }: { date: LocalDate }): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const isFuture = date > useToday();
  const log = useCourseLog(findActiveCourse(useRecords('contraceptionCourses'), date)?.id);
  const dose = log && findDose(log, date);
  if (!log || !dose || findDoseEvent(log, dose)) {
    return null;
  }
  return (
    <Card>
      <MethodRow
        method={log.course.method}
        title={
          log.course.method === 'pill' ? formatCourseSummary(i18n, log.course) : i18n._(DOSE_ACTION_LABELS[dose.action])
        }
        subtitle={isFuture ? t`Planned for this day` : t`Not logged`}
        onPress={() =>
          isFuture || dose.action === 'replaceDevice'
            ? navigation.navigate('Contraception')
            : navigation.navigate('ContraceptionEntry', { courseId: log.course.id, date })
        }
      />
    </Card>
  );
}

export function ContraceptionDayDetails({ date }: { date: LocalDate }): ReactElement {
  const events = sliceByDateRange(useRecords('contraceptionEvents'), { startDate: date, endDate: date });
  return (
    <>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      <UnloggedDoseRow date={date} />
    </>
  );
}
