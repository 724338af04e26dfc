import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { navigationRef } from '@/app/navigation/navigationRef';
import { MILLISECONDS_PER_MINUTE, toLocalTime } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';
import { SNOOZE_DELAY_MINUTES } from '@/domain/reminders/listDoseReminders';
import { parseReminderId, type Reminder } from '@/domain/reminders/reminder';
import { useLogDose } from '@/features/contraception/useLogDose';
import { useFormats } from '@/i18n/LocaleProvider';
import { BufferedEmitter } from '@/services/BufferedEmitter';
import { useIsLocked } from '@/services/IsLockedContext';
import type { ReminderResponse } from '@/services/ReminderScheduler';
import { useServices } from '@/services/ServicesContext';
import { patchSettings } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';

function openReminderRoute({ type, key }: Pick<Reminder, 'type' | 'key'>): void {
  switch (type) {
    case 'dose':
    case 'doseRepeat':
    case 'doseSnooze':
    case 'doseAdvance':
      return navigationRef.navigate('Contraception');
    case 'dailyLog':
      return navigationRef.navigate('DayLog', { date: key as LocalDate });
    case 'temperature':
      return navigationRef.navigate('DayLog', { date: key as LocalDate, leadingSection: 'temperature' });
    case 'appointment':
      return navigationRef.navigate('Appointments');
    case 'kickAdvice':
      return navigationRef.navigate('KickCounter');
    default:
      return navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }
}

/** Acts on presses of notifications. A press waits until the app is in the foreground and unlocked. */
export function useReminderResponses(): void {
  const { t } = useLingui();
  const { appLifecycle, clock, reminderScheduler } = useServices();
  const { formatTime } = useFormats();
  const isLocked = useIsLocked();
  const logDose = useLogDose();
  const saveChanges = useSaveChanges();
  const [responses] = useState(() => new BufferedEmitter<ReminderResponse>());
  // The lock engages on resume, which is later than a press from the background.
  const lifecycleState = useSyncExternalStore(
    (listener) => appLifecycle.addListener(listener),
    () => appLifecycle.getState(),
  );

  async function snoozeDose(doseDate: LocalDate): Promise<void> {
    const firesAt = clock.getNow() + SNOOZE_DELAY_MINUTES * MILLISECONDS_PER_MINUTE;
    const time = formatTime(toLocalTime(firesAt, clock.getTimeZone()));
    await saveChanges([patchSettings('reminderState', { snooze: { doseDate, firesAt } })], {
      undoMessage: t`Reminder at ${time}`,
    });
  }

  const handleResponse = useEffectEvent(({ reminderId, actionId }: ReminderResponse) => {
    const reminder = parseReminderId(reminderId);
    if (!reminder) return;
    if (actionId === 'open') openReminderRoute(reminder);
    if (actionId === 'logDose') void logDose(reminder.key as LocalDate);
    if (actionId === 'snooze') void snoozeDose(reminder.key as LocalDate);
  });

  const canRespond = lifecycleState === 'active' && !isLocked;
  useEffect(
    () => reminderScheduler.setResponseListener((response) => responses.emitEvent(response)),
    [reminderScheduler, responses],
  );
  useEffect(
    () => (canRespond ? responses.setListener((response) => handleResponse(response)) : undefined),
    [canRespond, responses],
  );
}
