export function ThemeSettingsRow(): null {
  return null;
}
