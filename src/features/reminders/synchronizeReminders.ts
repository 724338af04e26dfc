import type { ReminderProblem } from '@/domain/reminders/reminderSettings';
import { awaitDeviceCall, DeviceError } from '@/services/DeviceError';
import type { ReminderNotification, ReminderScheduler } from '@/services/ReminderScheduler';
import type { Services } from '@/services/Services';

type ReminderServices = Pick<Services, 'reminderScheduler' | 'clock'>;

type SynchronizationOptions = {
  /** Also schedules the notifications that the device lists as pending. */
  shouldRescheduleAll: boolean;
};

type SynchronizationResult =
  | { problem: Exclude<ReminderProblem, 'schedulingFailed'> | undefined }
  | { problem: 'schedulingFailed'; cause: unknown };

async function cancelStaleReminders(
  scheduler: ReminderScheduler,
  plannedNotifications: readonly ReminderNotification[],
): Promise<void> {
  const plannedContents = new Set(plannedNotifications.map((notification) => JSON.stringify(notification)));
  const pendingNotifications = await awaitDeviceCall(scheduler.listPendingReminders());
  const displayedNotifications = await awaitDeviceCall(scheduler.listDisplayedReminders());
  for (const notification of [...pendingNotifications, ...displayedNotifications]) {
    if (!plannedContents.has(JSON.stringify(notification))) {
      await awaitDeviceCall(scheduler.cancelReminder(notification.id));
    }
  }
}

async function scheduleMissingReminders(
  { reminderScheduler, clock }: ReminderServices,
  plannedNotifications: readonly ReminderNotification[],
  { shouldRescheduleAll }: SynchronizationOptions,
): Promise<SynchronizationResult> {
  if (!plannedNotifications.some(({ firesAt }) => firesAt > clock.getNow())) {
    return { problem: undefined };
  }
  const permissions = await awaitDeviceCall(reminderScheduler.getPermissions());
  if (permissions.notifications !== 'granted') {
    return { problem: permissions.notifications === 'denied' ? 'notificationsBlocked' : 'permissionNeeded' };
  }
  const pendingNotifications = await awaitDeviceCall(reminderScheduler.listPendingReminders());
  const pendingIds = new Set(pendingNotifications.map(({ id }) => id));
  for (const notification of plannedNotifications) {
    if (notification.firesAt > clock.getNow() && (shouldRescheduleAll || !pendingIds.has(notification.id))) {
      await awaitDeviceCall(reminderScheduler.scheduleReminder(notification));
    }
  }
  return { problem: permissions.canScheduleExactAlarms ? undefined : 'exactAlarmsBlocked' };
}

/** Applies the difference between `plannedNotifications` and the device. Rejects only on a programming error. */
export async function synchronizeReminders(
  services: ReminderServices,
  plannedNotifications: readonly ReminderNotification[],
  options: SynchronizationOptions,
): Promise<SynchronizationResult> {
  try {
    await cancelStaleReminders(services.reminderScheduler, plannedNotifications);
    return await scheduleMissingReminders(services, plannedNotifications, options);
  } catch (error) {
    if (error instanceof DeviceError) {
      return { problem: 'schedulingFailed', cause: error.cause };
    }
    throw error;
  }
}
