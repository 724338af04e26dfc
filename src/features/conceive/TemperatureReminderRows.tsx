import { useLingui } from '@lingui/react/macro';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';

import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { TimeField } from '@/ui/PickerFields';
import { SwitchRow } from '@/ui/SwitchRow';

export function TemperatureReminderRows(): ReactElement {
  const { t } = useLingui();
  const settings = useSettings('reminderSettings');
  const patchReminderSettings = usePatchSettings('reminderSettings');
  return (
    <>
      <SwitchRow
        icon={AlarmClock}
        title={t`Remind me every morning`}
        isOn={settings.isTemperatureReminderEnabled}
        onChange={(isTemperatureReminderEnabled) => patchReminderSettings({ isTemperatureReminderEnabled })}
      />
      {settings.isTemperatureReminderEnabled && (
        <TimeField
          label={t`Reminder time`}
          value={settings.temperatureReminderTime}
          onChange={(temperatureReminderTime) => patchReminderSettings({ temperatureReminderTime })}
        />
      )}
    </>
  );
}
