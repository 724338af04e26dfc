import { FakeDeviceCalendar } from './FakeDeviceCalendar';
import type { FakeEnvironment } from './FakeEnvironment';
import { FakeReminderScheduler } from './FakeReminderScheduler';

export type FakeReminderServices = { reminderScheduler: FakeReminderScheduler; deviceCalendar: FakeDeviceCalendar };

export function createFakeReminderServices({ clock, disk }: FakeEnvironment): FakeReminderServices {
  return { reminderScheduler: new FakeReminderScheduler(clock, disk), deviceCalendar: new FakeDeviceCalendar(disk) };
}
