export function ContraceptionCard(): null {
  return null;
}
