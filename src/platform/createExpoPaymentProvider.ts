import {
  ErrorCode,
  type ExpoPurchaseError,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import type { PaymentProvider, PaymentResult, PriceResult, StoreFailure } from '@/services/PaymentProvider';

const OFFLINE_ERROR_CODES = [
  ErrorCode.NetworkError,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ConnectionClosed,
  ErrorCode.RemoteError,
  ErrorCode.QueryProduct,
  ErrorCode.SyncError,
];

function toStoreFailure({ code }: ExpoPurchaseError): { status: StoreFailure } {
  return { status: code && OFFLINE_ERROR_CODES.includes(code) ? 'offline' : 'unavailable' };
}

function toFailureResult(error: ExpoPurchaseError): PaymentResult {
  switch (error.code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.Pending:
    case ErrorCode.DeferredPayment:
      return { status: 'pending' };
    // Google Play reports a declined payment method as `billing-unavailable`.
    case ErrorCode.BillingUnavailable:
    case ErrorCode.PurchaseError:
    case ErrorCode.UserError:
      return { status: 'refused' };
    default:
      return toStoreFailure(error);
  }
}

/** StoreKit also delivers a refund as an update of the purchase. */
function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !('revocationDateIOS' in purchase && purchase.revocationDateIOS);
}

function toPaymentResult(purchase: Purchase): PaymentResult {
  if (isPaid(purchase)) {
    return { status: 'success', reference: purchase.id };
  }
  return { status: purchase.purchaseState === 'pending' ? 'pending' : 'notOwned' };
}

/**
 * Google refunds a purchase that is unfinished after 3 days. A failure here must not withhold a paid product, and
 * is retried: iOS delivers the purchase again at launch, and on Android `findPurchase` finishes it.
 */
async function finishPurchase(purchase: Purchase): Promise<void> {
  if (isPaid(purchase)) {
    await Promise.allSettled([finishTransaction({ purchase, isConsumable: false })]);
  }
}

function addPurchaseListener(productCode: string, listener: (result: PaymentResult) => void): () => void {
  const subscription = purchaseUpdatedListener((purchase) => {
    if (purchase.productId === productCode) {
      listener(toPaymentResult(purchase));
    }
  });
  return () => subscription.remove();
}

async function fetchPrice(productCode: string): Promise<PriceResult> {
  await initConnection();
  const product = (await fetchProducts({ skus: [productCode], type: 'in-app' }))?.[0];
  return product?.displayPrice
    ? { status: 'available', displayPrice: product.displayPrice }
    : { status: 'unavailable' };
}

async function findPurchase(productCode: string): Promise<PaymentResult> {
  await initConnection();
  const purchase = (await getAvailablePurchases()).find(({ productId }) => productId === productCode);
  if (!purchase) {
    return { status: 'notOwned' };
  }
  const isUnacknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
  if (isPaid(purchase) && !isUnacknowledged) {
    return { status: 'alreadyOwned', reference: purchase.id };
  }
  await finishPurchase(purchase);
  return toPaymentResult(purchase);
}

async function restorePurchase(productCode: string): Promise<PaymentResult> {
  await initConnection();
  await restorePurchases();
  return findPurchase(productCode);
}

/** The outcome arrives through the listeners, not as the value of `requestPurchase`. */
async function purchaseProduct(productCode: string, installId: string): Promise<PaymentResult> {
  await initConnection();
  const removeFunctions: (() => void)[] = [];
  try {
    return await new Promise<PaymentResult>((resolve, reject) => {
      removeFunctions.push(addPurchaseListener(productCode, resolve), purchaseErrorListener(reject).remove);
      requestPurchase({
        type: 'in-app',
        request: {
          apple: { sku: productCode, appAccountToken: installId },
          google: { skus: [productCode], obfuscatedAccountId: installId },
        },
      }).catch(reject);
    });
  } catch (error) {
    const { code } = error as ExpoPurchaseError;
    if (code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase) {
      return await findPurchase(productCode);
    }
    throw error;
  } finally {
    removeFunctions.forEach((removeListener) => removeListener());
  }
}

export function createExpoPaymentProvider(): PaymentProvider {
  // Subscribed for the life of the process, and before the connection opens and replays unfinished purchases.
  purchaseUpdatedListener((purchase) => void finishPurchase(purchase));
  return {
    fetchPrice: (productCode) => fetchPrice(productCode).catch(toStoreFailure),
    purchase: (productCode, installId) => purchaseProduct(productCode, installId).catch(toFailureResult),
    findPurchase: (productCode) => findPurchase(productCode).catch(toStoreFailure),
    restorePurchase: (productCode) =>
      restorePurchase(productCode).catch((error: ExpoPurchaseError) =>
        error.code === ErrorCode.UserCancelled ? { status: 'cancelled' } : toStoreFailure(error),
      ),
    addPurchaseListener,
  };
}
