import { useLingui } from '@lingui/react/macro';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';

import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { TimedReminderRows } from '@/ui/reminders/TimedReminderRows';

export function TemperatureReminderRows(): ReactElement {
  const { t } = useLingui();
  const settings = useSettings('reminderSettings');
  const patchReminderSettings = usePatchSettings('reminderSettings');
  return (
    <TimedReminderRows
      icon={AlarmClock}
      title={t`Remind me every morning`}
      isOn={settings.isTemperatureReminderEnabled}
      onChange={(isTemperatureReminderEnabled) => patchReminderSettings({ isTemperatureReminderEnabled })}
      timeTitle={t`Reminder time`}
      time={settings.temperatureReminderTime}
      onChangeTime={(temperatureReminderTime) => patchReminderSettings({ temperatureReminderTime })}
    />
  );
}
