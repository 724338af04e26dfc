export function PerimenopauseHome(): null {
  return null;
}
