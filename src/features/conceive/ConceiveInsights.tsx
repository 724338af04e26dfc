export function ConceiveInsights(): null {
  return null;
}
