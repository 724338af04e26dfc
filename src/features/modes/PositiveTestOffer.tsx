export function PositiveTestOffer(): null {
  return null;
}
