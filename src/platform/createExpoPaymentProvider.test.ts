import { EventEmitter } from 'node:events';

import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { createExpoPaymentProvider } from './createExpoPaymentProvider';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PURCHASE = { id: 'transaction-1', productId: 'premium', purchaseState: 'purchased' };
const SUCCESS = { status: 'success', reference: 'transaction-1' };
const ALREADY_OWNED = { status: 'alreadyOwned', reference: 'transaction-1' };

let emitter;
let provider;

function subscribeToEvent(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

function purchaseWithEvent(eventName, payload) {
  requestPurchase.mockImplementation(async () => void emitter.emit(eventName, payload));
  return provider.purchase('premium', 'install-1');
}

beforeEach(() => {
  [fetchProducts, finishTransaction, getAvailablePurchases, initConnection, requestPurchase, restorePurchases].forEach(
    (mock) => mock.mockReset(),
  );
  emitter = new EventEmitter();
  purchaseUpdatedListener.mockImplementation((listener) => subscribeToEvent('update', listener));
  purchaseErrorListener.mockImplementation((listener) => subscribeToEvent('failure', listener));
  getAvailablePurchases.mockResolvedValue([]);
  provider = createExpoPaymentProvider();
});

describe('fetchPrice', () => {
  test('returns the localized price of the store', async () => {
    fetchProducts.mockResolvedValue([{ id: 'premium', displayPrice: '64,99 zł' }]);
    expect(await provider.fetchPrice('premium')).toEqual({ status: 'available', displayPrice: '64,99 zł' });
  });

  test('is unavailable when the store does not list the product', async () => {
    fetchProducts.mockResolvedValue([]);
    expect(await provider.fetchPrice('premium')).toEqual({ status: 'unavailable' });
  });

  test('is unavailable when the connection cannot be opened', async () => {
    initConnection.mockRejectedValue({ code: 'init-connection' });
    expect(await provider.fetchPrice('premium')).toEqual({ status: 'unavailable' });
  });

  test('is offline when the product query fails', async () => {
    fetchProducts.mockRejectedValue({ code: 'query-product' });
    expect(await provider.fetchPrice('premium')).toEqual({ status: 'offline' });
  });
});

describe('purchase', () => {
  test('requests one in-app product from either store', async () => {
    await purchaseWithEvent('update', PURCHASE);
    expect(requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: {
        apple: { sku: 'premium', appAccountToken: 'install-1' },
        google: { skus: ['premium'], obfuscatedAccountId: 'install-1' },
      },
    });
  });

  test('resolves with the transaction that the listener delivers', async () => {
    expect(await purchaseWithEvent('update', PURCHASE)).toEqual(SUCCESS);
  });

  test('finishes the transaction once, without consuming it', async () => {
    await purchaseWithEvent('update', PURCHASE);
    expect(finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]]);
  });

  test('succeeds when finishing the transaction fails', async () => {
    finishTransaction.mockRejectedValue({ code: 'service-error' });
    expect(await purchaseWithEvent('update', PURCHASE)).toEqual(SUCCESS);
  });

  test('maps a pending payment to pending', async () => {
    expect(await purchaseWithEvent('update', { ...PURCHASE, purchaseState: 'pending' })).toEqual({ status: 'pending' });
  });

  test('does not finish a pending transaction', async () => {
    await purchaseWithEvent('update', { ...PURCHASE, purchaseState: 'pending' });
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['purchase-error', 'refused'],
    ['billing-unavailable', 'refused'],
    ['network-error', 'offline'],
    ['service-disconnected', 'offline'],
    ['iap-not-available', 'unavailable'],
    ['item-unavailable', 'unavailable'],
  ])('maps the error %s to %s', async (code, expectedStatus) => {
    expect(await purchaseWithEvent('failure', { code })).toEqual({ status: expectedStatus });
  });

  test('maps a rejection that emits no event', async () => {
    requestPurchase.mockRejectedValue({ code: 'user-cancelled' });
    expect(await provider.purchase('premium', 'install-1')).toEqual({ status: 'cancelled' });
  });

  test('returns the earlier transaction after the error already-owned', async () => {
    getAvailablePurchases.mockResolvedValue([PURCHASE]);
    expect(await purchaseWithEvent('failure', { code: 'already-owned' })).toEqual(ALREADY_OWNED);
  });

  test('removes its listeners when it settles', async () => {
    await purchaseWithEvent('update', PURCHASE);
    expect([emitter.listenerCount('update'), emitter.listenerCount('failure')]).toEqual([1, 0]);
  });
});

describe('a purchase that arrives at the next launch', () => {
  test('reaches the listener when StoreKit replays it on connecting', async () => {
    const listener = jest.fn();
    initConnection.mockImplementation(async () => emitter.emit('update', PURCHASE));
    provider.addPurchaseListener('premium', listener);
    await provider.findPurchase('premium');
    expect(listener.mock.calls).toEqual([[SUCCESS]]);
  });

  test('is finished when StoreKit replays it', () => {
    emitter.emit('update', PURCHASE);
    expect(finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('is a success when Google Play lists it as unacknowledged', async () => {
    getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: false }]);
    expect(await provider.findPurchase('premium')).toEqual(SUCCESS);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with isAcknowledgedAndroid %s is finished %d times', async (isAcknowledgedAndroid, expectedCount) => {
    getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid }]);
    await provider.findPurchase('premium');
    expect(finishTransaction).toHaveBeenCalledTimes(expectedCount);
  });
});

test('a refund is not reported as a purchase', () => {
  const listener = jest.fn();
  provider.addPurchaseListener('premium', listener);
  emitter.emit('update', { ...PURCHASE, revocationDateIOS: 1_800_000_000_000 });
  expect(listener.mock.calls).toEqual([[{ status: 'notOwned' }]]);
});

test('findPurchase does not start a synchronization, which can prompt for a sign-in', async () => {
  await provider.findPurchase('premium');
  expect(restorePurchases).not.toHaveBeenCalled();
});

describe('restorePurchase', () => {
  test('reads the purchases after synchronizing them', async () => {
    restorePurchases.mockImplementation(async () => void getAvailablePurchases.mockResolvedValue([PURCHASE]));
    expect(await provider.restorePurchase('premium')).toEqual(ALREADY_OWNED);
  });

  test('ignores the purchase of another product', async () => {
    getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }]);
    expect(await provider.restorePurchase('premium')).toEqual({ status: 'notOwned' });
  });

  test.each([
    ['sync-error', 'offline'],
    ['user-cancelled', 'cancelled'],
  ])('maps the error %s to %s', async (code, expectedStatus) => {
    restorePurchases.mockRejectedValue({ code });
    expect(await provider.restorePurchase('premium')).toEqual({ status: expectedStatus });
  });
});
