export function PrivacySettingsRows(): null {
  return null;
}
