export function CycleInsightCards(): null {
  return null;
}
