export function ReminderSettingsRow(): null {
  return null;
}
