export function PregnancySettingsRow(): null {
  return null;
}
