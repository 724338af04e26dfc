export function TransferSettingsRows(): null {
  return null;
}
