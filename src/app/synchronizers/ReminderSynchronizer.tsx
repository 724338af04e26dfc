import { useLingui } from '@lingui/react/macro';
import { useCallback, useRef } from 'react';

import { createNotification } from '@/features/reminders/createNotification';
import { synchronizeReminders } from '@/features/reminders/synchronizeReminders';
import { useReminderPlan } from '@/features/reminders/useReminderPlan';
import { useFormats } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useTimeZone } from '@/services/TodayProvider';
import { patchSettings } from '@/storage/changes';
import { useProfile, useSettings } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';

import { useReminderIntroduction } from './useReminderIntroduction';
import { useReminderResponses } from './useReminderResponses';
import { useStablePlan } from './useStablePlan';
import { useSynchronization } from './useSynchronization';

export function ReminderSynchronizer(): null {
  const { i18n } = useLingui();
  const services = useServices();
  const store = useStore();
  const formats = useFormats();
  const timeZone = useTimeZone();
  const reminders = useStablePlan(useReminderPlan());
  const { isDiscreet } = useProfile();
  // A force stop or a revoked permission removes Android's alarms, but the library still lists them as pending.
  const shouldRescheduleAllRef = useRef(true);

  const synchronizeDevice = useCallback(async () => {
    const textOptions = { i18n, formats, timeZone, isDiscreet };
    const notifications = reminders.map((reminder) => createNotification(reminder, textOptions));
    const { problem } = await synchronizeReminders(services, notifications, {
      shouldRescheduleAll: shouldRescheduleAllRef.current,
    });
    shouldRescheduleAllRef.current = problem !== undefined && problem !== 'exactAlarmsBlocked';
    if (problem !== store.getSettings('reminderState').problem) {
      // `useSaveChanges` would close the Undo toast of the change that caused this run.
      await store.saveChanges([patchSettings('reminderState', { problem })]);
    }
  }, [services, store, reminders, i18n, formats, timeZone, isDiscreet]);

  useReminderResponses();
  useSynchronization(synchronizeDevice, useSettings('reminderState').problem);
  useReminderIntroduction(reminders);
  return null;
}
