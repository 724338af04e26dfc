import { BufferedEmitter } from '@/services/BufferedEmitter';
import type { PermissionStatus } from '@/services/PermissionStatus';
import type {
  ReminderNotification,
  ReminderPermissions,
  ReminderResponse,
  ReminderScheduler,
} from '@/services/ReminderScheduler';

import type { FakeClock } from './FakeClock';
import type { FakeDisk } from './FakeDisk';

const DISK_KEY = 'reminderScheduler/notifications';

/** A notification is pending until the clock reaches `firesAt`, and displayed from then on. */
export class FakeReminderScheduler implements ReminderScheduler {
  permission: PermissionStatus = 'granted';
  /** The user's answer to the system prompt, which is shown only while `permission` is `undetermined`. */
  promptAnswer: PermissionStatus = 'granted';
  canScheduleExactAlarms = true;
  /** While true, `scheduleReminder` rejects. */
  isFailing = false;
  exactAlarmSettingsOpenCount = 0;
  private readonly responses = new BufferedEmitter<ReminderResponse>();

  constructor(
    private readonly clock: FakeClock,
    private readonly disk: FakeDisk,
  ) {}

  /** In ascending order of `firesAt`. */
  get pendingReminders(): ReminderNotification[] {
    return this.readNotifications().filter(({ firesAt }) => firesAt > this.clock.now);
  }

  get displayedReminders(): ReminderNotification[] {
    return this.readNotifications().filter(({ firesAt }) => firesAt <= this.clock.now);
  }

  async getPermissions(): Promise<ReminderPermissions> {
    return { notifications: this.permission, canScheduleExactAlarms: this.canScheduleExactAlarms };
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  async listPendingReminders(): Promise<ReminderNotification[]> {
    return this.pendingReminders;
  }

  async listDisplayedReminders(): Promise<ReminderNotification[]> {
    return this.displayedReminders;
  }

  async scheduleReminder(notification: ReminderNotification): Promise<void> {
    if (this.isFailing) {
      throw new Error('scheduleReminder failed because isFailing is true');
    }
    if (notification.firesAt <= this.clock.now) {
      throw new RangeError(`firesAt must be after ${this.clock.now}; received ${notification.firesAt}`);
    }
    const notifications = [...this.readNotifications().filter(({ id }) => id !== notification.id), notification];
    notifications.sort((first, second) => first.firesAt - second.firesAt);
    await this.disk.writeValue(DISK_KEY, notifications);
  }

  cancelReminder(reminderId: string): Promise<void> {
    const notifications = this.readNotifications().filter(({ id }) => id !== reminderId);
    return this.disk.writeValue(DISK_KEY, notifications);
  }

  cancelAllReminders(): Promise<void> {
    return this.disk.deleteValue(DISK_KEY);
  }

  setResponseListener(listener: (response: ReminderResponse) => void): () => void {
    return this.responses.setListener(listener);
  }

  /** Presses the most recently displayed notification, or one of its actions. */
  async pressLatestReminder(actionId: ReminderResponse['actionId'] = 'open'): Promise<void> {
    const notification = this.displayedReminders.findLast(
      ({ actions }) => actionId === 'open' || actions.some(({ id }) => id === actionId),
    );
    if (notification) {
      await this.cancelReminder(notification.id);
      this.responses.emitEvent({ reminderId: notification.id, actionId });
    }
  }

  private readNotifications(): ReminderNotification[] {
    return this.disk.readValue<ReminderNotification[]>(DISK_KEY) ?? [];
  }
}
