export function ContraceptionSettingsRow(): null {
  return null;
}
