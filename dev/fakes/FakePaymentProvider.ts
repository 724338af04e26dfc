import type { PaymentProvider, PaymentResult, PriceResult, StoreFailure } from '@/services/PaymentProvider';

import type { FakeEnvironment } from './FakeEnvironment';

export const STORE_CONNECTIONS = ['online', 'offline', 'unavailable', 'unresponsive'] as const;
export const PURCHASE_OUTCOMES = ['success', 'refused', 'cancelled', 'pending'] as const;
/** `account` is a purchase from another phone, which this device learns of by restoring or buying again. */
export const OWNERSHIPS = ['none', 'account', 'device'] as const;

type Ownership = (typeof OWNERSHIPS)[number];

const DISK_KEY = 'storeOwnership';
const REFERENCE = 'fake-transaction-1';

/** A store that sells one product. */
export class FakePaymentProvider implements PaymentProvider {
  connection: (typeof STORE_CONNECTIONS)[number] = 'online';
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number] = 'success';
  /** The time on the fake clock that a purchase or a restore takes. */
  delayMilliseconds = 800;
  readonly purchaseRequests: { productCode: string; installId: string }[] = [];
  private hasUndeliveredPurchase = false;
  private readonly listeners = new Set<(result: PaymentResult) => void>();

  constructor(private readonly environment: Pick<FakeEnvironment, 'clock' | 'disk'>) {}

  async fetchPrice(): Promise<PriceResult> {
    return (await this.findConnectionFailure()) ?? { status: 'available', displayPrice: '€14.99' };
  }

  async purchase(productCode: string, installId: string): Promise<PaymentResult> {
    this.purchaseRequests.push({ productCode, installId });
    const accountResult = await this.restorePurchase();
    if (accountResult.status !== 'notOwned') {
      return accountResult;
    }
    return this.purchaseOutcome === 'success' ? this.completePurchase() : { status: this.purchaseOutcome };
  }

  async findPurchase(): Promise<PaymentResult> {
    const status = this.hasUndeliveredPurchase ? 'success' : 'alreadyOwned';
    this.hasUndeliveredPurchase = false;
    return this.getOwnership() === 'device' ? { status, reference: REFERENCE } : { status: 'notOwned' };
  }

  async restorePurchase(): Promise<PaymentResult> {
    await new Promise<void>((resolve) => this.environment.clock.setTimeout(resolve, this.delayMilliseconds));
    const failure = await this.findConnectionFailure();
    if (!failure && this.getOwnership() === 'account') {
      await this.setOwnership('device');
    }
    return failure ?? this.findPurchase();
  }

  addPurchaseListener(_productCode: string, listener: (result: PaymentResult) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Also models a pending or slow payment that completes later, whether or not the app is running. */
  async completePurchase(): Promise<PaymentResult> {
    const result = { status: 'success', reference: REFERENCE } as const;
    await this.setOwnership('device');
    this.hasUndeliveredPurchase = this.listeners.size === 0;
    this.listeners.forEach((listener) => listener(result));
    return result;
  }

  getOwnership(): Ownership {
    return this.environment.disk.readValue<Ownership>(DISK_KEY) ?? 'none';
  }

  setOwnership(ownership: Ownership): Promise<void> {
    return this.environment.disk.writeValue(DISK_KEY, ownership);
  }

  private async findConnectionFailure(): Promise<{ status: StoreFailure } | null> {
    if (this.connection === 'unresponsive') {
      return new Promise(() => undefined);
    }
    return this.connection === 'online' ? null : { status: this.connection };
  }
}
