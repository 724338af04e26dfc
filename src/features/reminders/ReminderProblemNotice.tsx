import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';
import type { ReminderProblem } from '@/domain/reminders/reminderSettings';
import { useServices } from '@/services/ServicesContext';
import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import type { PressHandler } from '@/ui/Touchable';

type Explanation = { title: string; message: string; actionLabel: string; onPress: PressHandler };

/** Why planned reminders may not arrive, with the way to fix it. */
export function ReminderProblemNotice(): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { appLifecycle, reminderScheduler } = useServices();
  const { problem } = useSettings('reminderState');
  const patchState = usePatchSettings('reminderState');
  if (!problem) {
    return null;
  }
  const explanations: Record<ReminderProblem, Explanation> = {
    permissionNeeded: {
      title: t`Reminders can’t reach you`,
      message: t`${APP_NAME} needs your permission to show notifications.`,
      actionLabel: t`Allow notifications`,
      onPress: () => navigation.navigate('ReminderIntroduction'),
    },
    notificationsBlocked: {
      title: t`Reminders can’t reach you`,
      message: t`Notifications for ${APP_NAME} are turned off in your phone’s settings.`,
      actionLabel: t`Open settings`,
      onPress: () => appLifecycle.openSystemSettings(),
    },
    exactAlarmsBlocked: {
      title: t`Reminders may come late`,
      message: t`To get them on time, allow “Alarms & reminders” for ${APP_NAME}.`,
      actionLabel: t`Open settings`,
      onPress: () => reminderScheduler.openExactAlarmSettings(),
    },
    schedulingFailed: {
      title: t`Reminders can’t reach you`,
      message: t`Your phone didn’t accept them. If trying again doesn’t help, restart it.`,
      actionLabel: t`Try again`,
      onPress: () => patchState({ problem: undefined }),
    },
  };
  const { title, message, actionLabel, onPress } = explanations[problem];
  return (
    <Notice
      tone="warning"
      icon={problem === 'exactAlarmsBlocked' ? AlarmClock : BellOff}
      title={title}
      message={message}
    >
      <Button label={actionLabel} tone="warning" size="small" onPress={onPress} />
    </Notice>
  );
}
