/** `offline` means that the store was unreachable, and `unavailable` that it cannot sell the product here. */
export type StoreFailure = 'offline' | 'unavailable';

export type PriceResult = { status: 'available'; displayPrice: string } | { status: StoreFailure };

/** `success` is a new purchase, and `alreadyOwned` an earlier one of the same store account. */
export type PaymentResult =
  | { status: 'success' | 'alreadyOwned'; reference: string }
  | { status: 'pending' | 'refused' | 'cancelled' | 'notOwned' | StoreFailure };

/** No method rejects: each failure of the store is a status. */
export interface PaymentProvider {
  fetchPrice(productCode: string): Promise<PriceResult>;
  /** The store keeps `installId`, a UUID, with the user's account, so it must not be the analytics install id. */
  purchase(productCode: string, installId: string): Promise<PaymentResult>;
  /** Reads the purchases that the store has delivered to this device. It never prompts the user. */
  findPurchase(productCode: string): Promise<PaymentResult>;
  /** Synchronizes with the store account first, which can ask the user to sign in. */
  restorePurchase(productCode: string): Promise<PaymentResult>;
  /** Calls `listener` when a purchase changes state, however late. Returns a function that removes it. */
  addPurchaseListener(productCode: string, listener: (result: PaymentResult) => void): () => void;
}
