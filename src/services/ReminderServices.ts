import type { DeviceCalendar } from './DeviceCalendar';
import type { ReminderScheduler } from './ReminderScheduler';

export type ReminderServices = { reminderScheduler: ReminderScheduler; deviceCalendar: DeviceCalendar };
