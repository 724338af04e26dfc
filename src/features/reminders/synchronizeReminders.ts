import type { ReminderProblem } from '@/domain/reminders/reminderSettings';
import type { ReminderNotification, ReminderScheduler } from '@/services/ReminderScheduler';
import type { Services } from '@/services/Services';

type SynchronizationOptions = {
  /** Also schedules the notifications that the device lists as pending. */
  shouldRescheduleAll: boolean;
};

async function cancelStaleReminders(
  scheduler: ReminderScheduler,
  plannedNotifications: readonly ReminderNotification[],
): Promise<void> {
  const plannedContents = new Set(plannedNotifications.map((notification) => JSON.stringify(notification)));
  const notifications = [...(await scheduler.listPendingReminders()), ...(await scheduler.listDisplayedReminders())];
  for (const notification of notifications) {
    if (!plannedContents.has(JSON.stringify(notification))) {
      await scheduler.cancelReminder(notification.id);
    }
  }
}

/** Applies the difference between `plannedNotifications` and the device. Resolves to the problem, if any. */
export async function synchronizeReminders(
  { reminderScheduler, clock }: Pick<Services, 'reminderScheduler' | 'clock'>,
  plannedNotifications: readonly ReminderNotification[],
  { shouldRescheduleAll }: SynchronizationOptions,
): Promise<ReminderProblem | undefined> {
  await cancelStaleReminders(reminderScheduler, plannedNotifications);
  if (!plannedNotifications.some(({ firesAt }) => firesAt > clock.getNow())) {
    return undefined;
  }
  const permissions = await reminderScheduler.getPermissions();
  if (permissions.notifications !== 'granted') {
    return permissions.notifications === 'denied' ? 'notificationsBlocked' : 'permissionNeeded';
  }
  const pendingIds = new Set((await reminderScheduler.listPendingReminders()).map(({ id }) => id));
  for (const notification of plannedNotifications) {
    if (notification.firesAt > clock.getNow() && (shouldRescheduleAll || !pendingIds.has(notification.id))) {
      await reminderScheduler.scheduleReminder(notification);
    }
  }
  return permissions.canScheduleExactAlarms ? undefined : 'exactAlarmsBlocked';
}
