export function ConceiveHome(): null {
  return null;
}
