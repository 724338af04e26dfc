export function BackupSettingsRows(): null {
  return null;
}
