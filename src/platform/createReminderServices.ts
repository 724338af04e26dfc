import type { ReminderServices } from '@/services/ReminderServices';

import { createExpoDeviceCalendar } from './createExpoDeviceCalendar';
import { createNotifyKitScheduler } from './createNotifyKitScheduler';
import { systemClock } from './systemClock';

export function createReminderServices(): ReminderServices {
  return { reminderScheduler: createNotifyKitScheduler(), deviceCalendar: createExpoDeviceCalendar(systemClock) };
}
