import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { CourseLog } from '@/domain/contraception/doseSchedule';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { useRecords } from '@/storage/readHooks';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Tag } from '@/ui/Tag';

import { CourseActions } from './CourseActions';
import { formatCourseSummary } from './courseLabels';
import { CourseRows } from './CourseRows';
import { DoseButton } from './DoseButton';
import { HistoryRow } from './HistoryRow';
import { MethodGrid } from './MethodGrid';
import { CoursePicture } from './pictures/CoursePicture';
import { useDoseSummary } from './useDoseSummary';

function CurrentCourse({ log }: { log: CourseLog }): ReactElement {
  const { i18n } = useLingui();
  const { state, headline, detail, actionableDose, packDate } = useDoseSummary(log);
  return (
    <>
      <PageTitle
        overline={formatCourseSummary(i18n, log.course)}
        title={headline}
        accessory={state === 'overdue' && <Tag label={detail} tone="warning" icon={Clock} />}
      />
      <CoursePicture log={log} packDate={packDate} />
      {actionableDose && <DoseButton method={log.course.method} dose={actionableDose} />}
      <CourseRows course={log.course} />
      <CourseActions log={log} />
    </>
  );
}

export function ContraceptionScreen({ navigation }: ScreenProps<'Contraception'>): ReactElement {
  const { t } = useLingui();
  const log = useCurrentCourseLog();
  const hasHistory = useRecords('contraceptionCourses').length > 0;
  return (
    <Screen key={log?.course.id} title={t`Birth control`}>
      {log ? (
        <CurrentCourse log={log} />
      ) : (
        <>
          <PageTitle
            title={t`Which method do you use?`}
            description={t`You get reminders, and predictions that fit it.`}
          />
          <MethodGrid onSelect={(method) => navigation.navigate('ContraceptionCourse', { method })} />
          {hasHistory && <HistoryRow />}
        </>
      )}
    </Screen>
  );
}
