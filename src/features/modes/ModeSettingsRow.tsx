export function ModeSettingsRow(): null {
  return null;
}
