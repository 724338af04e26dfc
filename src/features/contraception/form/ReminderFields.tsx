import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';

import { getDueTime, setDueTime } from '@/domain/contraception/doseTime';
import { hasScheduledBreak } from '@/domain/contraception/packSchedule';
import { REPEAT_DELAY_MINUTES } from '@/domain/reminders/listDoseReminders';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { TimeRow } from '@/ui/forms/TimeRow';
import { ListGroup } from '@/ui/ListGroup';

import type { CourseFieldsProps } from './CourseFieldsProps';

export function ReminderFields({ draft, onChange }: Omit<CourseFieldsProps, 'errors'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const timeZone = useTimeZone();
  return (
    <ListGroup>
      <SwitchRow
        icon={Bell}
        title={t`Remind me`}
        isOn={draft.isReminderEnabled}
        onChange={(isReminderEnabled) => onChange({ ...draft, isReminderEnabled })}
      />
      <TimeRow
        title={t({ message: 'Time', context: 'time of day' })}
        value={getDueTime(draft, today, timeZone)}
        onChange={(time) => onChange({ ...draft, ...setDueTime(draft, time, today, timeZone) })}
      />
      {draft.isReminderEnabled && (
        <SwitchRow
          icon={BellRing}
          title={t`Repeat`}
          subtitle={t`Again after ${REPEAT_DELAY_MINUTES} minutes if not logged`}
          isOn={draft.isRepeatReminderEnabled ?? false}
          onChange={(isRepeatReminderEnabled) => onChange({ ...draft, isRepeatReminderEnabled })}
        />
      )}
      {draft.isReminderEnabled && draft.method === 'pill' && hasScheduledBreak(draft) && (
        <SwitchRow
          icon={CircleDashed}
          title={t`On break days too`}
          subtitle={t`For packs with inactive pills`}
          isOn={draft.isBreakReminderEnabled ?? false}
          onChange={(isBreakReminderEnabled) => onChange({ ...draft, isBreakReminderEnabled })}
        />
      )}
    </ListGroup>
  );
}
