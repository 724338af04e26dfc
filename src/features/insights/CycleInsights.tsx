export function CycleInsights(): null {
  return null;
}
