export function PerimenopauseInsights(): null {
  return null;
}
