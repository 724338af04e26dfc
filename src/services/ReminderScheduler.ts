import type { Instant } from '@/domain/dates/instant';

import type { PermissionStatus } from './PermissionStatus';

export type ReminderAction = { id: 'logDose' | 'snooze'; label: string };

export type ReminderNotification = {
  id: string;
  firesAt: Instant;
  /** The device's zone at scheduling. iOS stores a wall-clock time, so a change of zone requires rescheduling. */
  timeZone: string;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
  /** Each action opens the app, so that only one process writes the database. */
  actions: ReminderAction[];
  /** A time-sensitive notification is delivered during an iOS Focus. */
  isTimeSensitive: boolean;
};

/** `open` is a press on the notification itself. */
export type ReminderResponse = { reminderId: string; actionId: ReminderAction['id'] | 'open' };

export type ReminderPermissions = { notifications: PermissionStatus; canScheduleExactAlarms: boolean };

export interface ReminderScheduler {
  getPermissions(): Promise<ReminderPermissions>;
  /** Resolves when the system prompt closes, or at once when the system no longer shows it. */
  requestPermission(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  listPendingReminders(): Promise<ReminderNotification[]>;
  listDisplayedReminders(): Promise<ReminderNotification[]>;
  /** Replaces a pending reminder with the same `id`. Rejects unless `firesAt` is in the future. */
  scheduleReminder(notification: ReminderNotification): Promise<void>;
  /** Removes the reminder whether it is pending or displayed. */
  cancelReminder(reminderId: string): Promise<void>;
  /** Removes every pending and displayed reminder. */
  cancelAllReminders(): Promise<void>;
  /** `listener` also receives the responses that arrived while none was set. Returns a function that removes it. */
  setResponseListener(listener: (response: ReminderResponse) => void): () => void;
}
