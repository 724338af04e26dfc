import type { ReminderServices } from '@/services/ReminderServices';

export function createReminderServices(): ReminderServices {
  return {};
}
