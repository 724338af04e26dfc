import type { ReactElement } from 'react';

import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { useProfile } from '@/storage/readHooks';

import { ReminderProblemNotice } from './ReminderProblemNotice';
import { TimeZoneNotice } from './TimeZoneNotice';

export function ReminderNotices(): ReactElement {
  const course = useCurrentCourseLog()?.course;
  const { mode } = useProfile();
  return (
    <>
      <ReminderProblemNotice />
      {course && mode !== 'pregnancy' && <TimeZoneNotice course={course} />}
    </>
  );
}
