import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sprout from 'lucide-react-native/icons/sprout';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import { FERTILE_WINDOW_CAVEAT, FERTILE_WINDOW_HIDDEN_MESSAGES } from '@/i18n/cycleLabels';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useProfile, useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { TimeRow } from '@/ui/TimeRow';

export function CycleReminderSection(): ReactElement {
  const { t, i18n } = useLingui();
  const { mode } = useProfile();
  const { predictions, fertileWindowHiddenReason: hiddenReason } = useCycleAnalysis();
  const settings = useSettings('reminderSettings');
  const patchSettings = usePatchSettings('reminderSettings');
  const { isPeriodSoonReminderEnabled, isPeriodLateReminderEnabled, isFertileWindowReminderEnabled } = settings;
  return (
    <Section
      title={t`Cycle`}
      subtitle={predictions.length === 0 ? t`These start once there is a prediction.` : undefined}
    >
      <ListGroup>
        <SwitchRow
          icon={Droplet}
          tone="period"
          title={t`Period soon`}
          subtitle={t`2 days before the predicted start`}
          isOn={isPeriodSoonReminderEnabled}
          onChange={(isOn) => patchSettings({ isPeriodSoonReminderEnabled: isOn })}
        />
        {mode !== 'perimenopause' && (
          <SwitchRow
            icon={CalendarClock}
            tone="period"
            title={t`Period is late`}
            subtitle={t`Once the margin has passed`}
            isOn={isPeriodLateReminderEnabled}
            onChange={(isOn) => patchSettings({ isPeriodLateReminderEnabled: isOn })}
          />
        )}
        <SwitchRow
          icon={Sprout}
          tone="fertile"
          title={t`Fertile window`}
          subtitle={i18n._(hiddenReason ? FERTILE_WINDOW_HIDDEN_MESSAGES[hiddenReason] : FERTILE_WINDOW_CAVEAT)}
          isOn={isFertileWindowReminderEnabled}
          onChange={(isOn) => patchSettings({ isFertileWindowReminderEnabled: isOn })}
        />
        {(isPeriodSoonReminderEnabled || isPeriodLateReminderEnabled || isFertileWindowReminderEnabled) && (
          <TimeRow
            title={t({ message: 'Time', context: 'time of day' })}
            value={settings.cycleReminderTime}
            onChange={(cycleReminderTime) => patchSettings({ cycleReminderTime })}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function DailyReminderSection(): ReactElement {
  const { t } = useLingui();
  const { mode } = useProfile();
  const settings = useSettings('reminderSettings');
  const patchSettings = usePatchSettings('reminderSettings');
  const timeTitle = t({ message: 'Time', context: 'time of day' });
  return (
    <Section title={t`Every day`}>
      <ListGroup>
        <SwitchRow
          icon={NotebookPen}
          title={t`Day log`}
          subtitle={t`Only if it isn’t logged yet`}
          isOn={settings.isDailyLogReminderEnabled}
          onChange={(isOn) => patchSettings({ isDailyLogReminderEnabled: isOn })}
        />
        {settings.isDailyLogReminderEnabled && (
          <TimeRow
            title={timeTitle}
            value={settings.dailyLogReminderTime}
            onChange={(dailyLogReminderTime) => patchSettings({ dailyLogReminderTime })}
          />
        )}
      </ListGroup>
      {mode === 'conceive' && (
        <ListGroup>
          <SwitchRow
            icon={Thermometer}
            title={t`Waking temperature`}
            subtitle={t`Only if it isn’t logged yet`}
            isOn={settings.isTemperatureReminderEnabled}
            onChange={(isOn) => patchSettings({ isTemperatureReminderEnabled: isOn })}
          />
          {settings.isTemperatureReminderEnabled && (
            <TimeRow
              title={timeTitle}
              value={settings.temperatureReminderTime}
              onChange={(temperatureReminderTime) => patchSettings({ temperatureReminderTime })}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}
