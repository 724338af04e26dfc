export function WarningSignsRow(): null {
  return null;
}
