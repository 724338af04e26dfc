import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { useProfile } from '@/storage/readHooks';
import { DoseReminderRow } from '@/ui/reminders/DoseReminderRow';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';

import { CycleReminderSection } from './CycleReminderSection';
import { DailyReminderSection } from './DailyReminderSection';
import { NextReminderPreview } from './NextReminderPreview';
import { ReminderProblemNotice } from './ReminderProblemNotice';

export function RemindersScreen(): ReactElement {
  const { t } = useLingui();
  const course = useCurrentCourseLog()?.course;
  const isPregnant = useProfile().mode === 'pregnancy';
  return (
    <Screen title={t`Reminders`}>
      <ReminderProblemNotice />
      <NextReminderPreview />
      {course && !isPregnant && (
        <Section title={t`Birth control`}>
          <DoseReminderRow course={course} />
        </Section>
      )}
      {!isPregnant && <CycleReminderSection />}
      <DailyReminderSection />
    </Screen>
  );
}
