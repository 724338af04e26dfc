export function BabyInsights(): null {
  return null;
}
