export function PremiumSettingsCard(): null {
  return null;
}
