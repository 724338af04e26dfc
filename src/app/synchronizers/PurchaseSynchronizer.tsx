export function PurchaseSynchronizer(): null {
  return null;
}
