export function BabySettingsRow(): null {
  return null;
}
