import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { addDays, getLaterDate } from '@/domain/dates/localDate';
import { getMonthStart } from '@/domain/dates/months';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useCourseLog } from '@/storage/contraceptionHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { ScreenList } from '@/ui/screen/ScreenList';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';

import { formatCourseSummary } from './courseLabels';
import { CourseLogMonth } from './CourseLogMonth';
import { MethodTitle } from './MethodTitle';
import { PillLegend } from './pictures/PillLegend';

function LogHeader({ course, entryCount }: { course: ContraceptionCourse; entryCount: number }): ReactElement {
  const { t, i18n } = useLingui();
  return (
    <Column>
      <MethodTitle
        method={course.method}
        overline={formatCourseSummary(i18n, course)}
        title={t({ message: plural(entryCount, { one: '# entry', other: '# entries' }) })}
      />
      {course.method === 'pill' && <PillLegend />}
    </Column>
  );
}

export function CourseLogScreen({ route, navigation }: ScreenProps<'ContraceptionLog'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const { courseId } = route.params;
  const log = useCourseLog(courseId);
  if (!log) {
    return <UnavailableScreen />;
  }
  const events = log.events.filter((event) => event.courseId === courseId);
  const monthStarts = [...new Set(events.map(({ date }) => getMonthStart(date)))].reverse();
  const { startDate, endDate } = log.course;
  const lastDate = getLaterDate(startDate, endDate ? addDays(endDate, -1) : today);
  return (
    <Screen
      title={t`Entries`}
      isScrollable={false}
      footer={
        <Button
          label={t`Add an entry`}
          icon={Plus}
          isDisabled={startDate > today}
          onPress={() => navigation.navigate('ContraceptionEntry', { courseId, date: lastDate })}
        />
      }
    >
      <ScreenList
        visibleRowCount={2}
        data={monthStarts}
        keyExtractor={(monthStart) => monthStart}
        contentContainerStyle={{ paddingVertical: 8 }}
        ListHeaderComponent={
          events.length > 0 ? <LogHeader course={log.course} entryCount={events.length} /> : undefined
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t`Nothing logged yet`}
            message={t`What you mark as done appears here. You can add earlier days too.`}
          />
        }
        renderItem={({ item }) => (
          <View style={{ paddingTop: 12 }}>
            <CourseLogMonth log={log} monthStart={item} />
          </View>
        )}
      />
    </Screen>
  );
}
