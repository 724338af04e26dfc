export function DeleteDataSettingsRow(): null {
  return null;
}
