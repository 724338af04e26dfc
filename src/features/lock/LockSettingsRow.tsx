export function LockSettingsRow(): null {
  return null;
}
