export function ModeChip(): null {
  return null;
}
