export function PregnancyInsights(): null {
  return null;
}
