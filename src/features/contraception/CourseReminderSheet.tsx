import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { putRecord } from '@/storage/changes';
import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/screen/Sheet';

import { ReminderFields } from './form/ReminderFields';

export function CourseReminderSheet({ navigation }: ScreenProps<'ContraceptionReminder'>): ReactElement {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  const log = useCurrentCourseLog();
  return (
    <Sheet title={t`Reminder`}>
      {log && (
        <ReminderFields
          draft={log.course}
          onChange={(course) => saveChanges([putRecord('contraceptionCourses', course)])}
        />
      )}
      <Button label={t`Done`} onPress={() => navigation.goBack()} />
    </Sheet>
  );
}
