import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { useFormats } from '@/i18n/LocaleProvider';
import { useSettings } from '@/storage/readHooks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { DoseReminderRow } from '@/ui/reminders/DoseReminderRow';

import { getMissedDoseAdvice } from './missedDoseAdvice';

export function CourseRows({ course }: { course: ContraceptionCourse }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { problem } = useSettings('reminderState');
  const date = formatDate(course.startDate, 'longWithYear');
  return (
    <ListGroup>
      <DoseReminderRow course={course} hasProblem={problem !== undefined} />
      <ListRow
        icon={CalendarCog}
        title={t`Method and schedule`}
        subtitle={t`Start: ${date}`}
        onPress={() => navigation.navigate('ContraceptionCourse', { courseId: course.id })}
      />
      <ListRow
        icon={ListChecks}
        title={t`Entries`}
        subtitle={t`Add an earlier one, or correct one`}
        onPress={() => navigation.navigate('ContraceptionLog', { courseId: course.id })}
      />
      <ListRow
        icon={LifeBuoy}
        tone="warning"
        title={i18n._(getMissedDoseAdvice(course).title)}
        subtitle={t`What to check, and who to ask`}
        onPress={() => navigation.navigate('MissedDoseHelp')}
      />
    </ListGroup>
  );
}
