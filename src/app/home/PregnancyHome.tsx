export function PregnancyHome(): null {
  return null;
}
