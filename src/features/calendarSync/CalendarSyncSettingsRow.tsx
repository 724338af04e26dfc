export function CalendarSyncSettingsRow(): null {
  return null;
}
