import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { FERTILE_WINDOW_CAVEAT, FERTILE_WINDOW_HIDDEN_MESSAGES } from '@/i18n/cycleLabels';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useProfile, useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { TimeRow } from '@/ui/forms/TimeRow';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';

export function CycleReminderSection(): ReactElement {
  const { t, i18n } = useLingui();
  const { mode } = useProfile();
  const { predictions, fertileWindowHiddenReason: hiddenReason } = useCycleAnalysis();
  const settings = useSettings('reminderSettings');
  const patchReminderSettings = usePatchSettings('reminderSettings');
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
          onChange={(isOn) => patchReminderSettings({ isPeriodSoonReminderEnabled: isOn })}
        />
        {mode !== 'perimenopause' && (
          <SwitchRow
            icon={CalendarClock}
            tone="period"
            title={t`Period is late`}
            subtitle={t`Once the margin has passed`}
            isOn={isPeriodLateReminderEnabled}
            onChange={(isOn) => patchReminderSettings({ isPeriodLateReminderEnabled: isOn })}
          />
        )}
        <SwitchRow
          icon={Sprout}
          tone="fertile"
          title={t`Fertile window`}
          subtitle={i18n._(hiddenReason ? FERTILE_WINDOW_HIDDEN_MESSAGES[hiddenReason] : FERTILE_WINDOW_CAVEAT)}
          isOn={isFertileWindowReminderEnabled}
          onChange={(isOn) => patchReminderSettings({ isFertileWindowReminderEnabled: isOn })}
        />
        {(isPeriodSoonReminderEnabled || isPeriodLateReminderEnabled || isFertileWindowReminderEnabled) && (
          <TimeRow
            title={t({ message: 'Time', context: 'time of day' })}
            value={settings.cycleReminderTime}
            onChange={(cycleReminderTime) => patchReminderSettings({ cycleReminderTime })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
