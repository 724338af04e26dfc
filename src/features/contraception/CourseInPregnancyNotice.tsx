import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { useStopCourse } from './useStopCourse';

/** Stays until the course is stopped, because its reminders would otherwise resume after the pregnancy. */
export function CourseInPregnancyNotice(): ReactElement | null {
  const { t } = useLingui();
  const log = useCurrentCourseLog();
  const stopMethod = useStopCourse();
  if (!log) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Phone}
      title={t`Have you stopped your birth control?`}
      message={t`If you are pregnant and still on birth control, call a doctor or midwife today. With an IUD in place, it is urgent.`}
    >
      <Button label={t`Yes, I’ve stopped`} tone="warning" size="small" onPress={() => stopMethod(log)} />
    </Notice>
  );
}
