import { useLingui } from '@lingui/react/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import { useProfile, useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { TimedReminderRows } from '@/ui/reminders/TimedReminderRows';
import { Section } from '@/ui/Section';

export function DailyReminderSection(): ReactElement {
  const { t } = useLingui();
  const { mode } = useProfile();
  const settings = useSettings('reminderSettings');
  const patchReminderSettings = usePatchSettings('reminderSettings');
  const timeTitle = t({ message: 'Time', context: 'time of day' });
  return (
    <Section title={t`Every day`}>
      <TimedReminderRows
        icon={NotebookPen}
        title={t`Day log`}
        subtitle={t`Only if it isn’t logged yet`}
        isOn={settings.isDailyLogReminderEnabled}
        onChange={(isOn) => patchReminderSettings({ isDailyLogReminderEnabled: isOn })}
        timeTitle={timeTitle}
        time={settings.dailyLogReminderTime}
        onChangeTime={(dailyLogReminderTime) => patchReminderSettings({ dailyLogReminderTime })}
      />
      {mode === 'conceive' && (
        <TimedReminderRows
          icon={Thermometer}
          title={t`Waking temperature`}
          subtitle={t`Only if it isn’t logged yet`}
          isOn={settings.isTemperatureReminderEnabled}
          onChange={(isOn) => patchReminderSettings({ isTemperatureReminderEnabled: isOn })}
          timeTitle={timeTitle}
          time={settings.temperatureReminderTime}
          onChangeTime={(temperatureReminderTime) => patchReminderSettings({ temperatureReminderTime })}
        />
      )}
    </Section>
  );
}
