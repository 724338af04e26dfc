export type ReminderServices = object;
