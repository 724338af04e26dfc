import { fireEvent, screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { readSettings } from '@test/committedData';
import {
  advanceTime,
  createTestServices,
  flushPendingWork,
  launchApp,
  openRoute,
  renderApp,
  restartApp,
  resumeAfterBackground,
} from '@test/renderApp';
import { pressButton } from '@test/userActions';

import { BUY_BUTTON_NAME, buyPremium, openPremium, pressAndAwaitStore } from './premiumActions';

const PURCHASE_STARTED_AT = Date.UTC(2027, 4, 12, 7, 41);

function countPurchaseEvents({ analytics }) {
  return [...analytics.queuedEvents, ...analytics.sentEvents].filter(({ name }) => name === 'premium_purchased').length;
}

describe('a successful purchase', () => {
  test('is confirmed', async () => {
    await buyPremium();
    expect(screen.getByRole('heading', { name: 'Premium is yours' })).toBeVisible();
  });

  test('stores the reference', async () => {
    expect(await readSettings(await buyPremium(), 'entitlement')).toEqual({
      isPremium: true,
      purchaseReference: 'fake-transaction-1',
      purchaseStartedAt: PURCHASE_STARTED_AT,
    });
  });

  test('records premium_purchased once', async () => {
    expect(countPurchaseEvents(await buyPremium())).toBe(1);
  });

  test('does not give the store the analytics install id', async () => {
    const { paymentProvider } = await buyPremium();
    expect(paymentProvider.purchaseRequests).toEqual([
      { productCode: 'premium_lifetime', installId: expect.not.stringContaining('analytics-id') },
    ]);
  });

  test('lasts across a restart while the store reports nothing', async () => {
    const services = await buyPremium();
    services.paymentProvider.findPurchase = async () => ({ status: 'offline' });
    await restartApp(services);
    await openRoute('DoctorReport');
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeVisible();
  });

  test('leads back to the screen that was locked', async () => {
    const services = await renderApp({ data: {} });
    await openRoute('DoctorReport');
    await pressButton('See Premium');
    await pressAndAwaitStore(services, BUY_BUTTON_NAME);
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeVisible();
  });
});

test('a double tap requests one purchase', async () => {
  const { paymentProvider } = await openPremium();
  const button = screen.getByRole('button', { name: BUY_BUTTON_NAME });
  await fireEvent.press(button);
  await fireEvent.press(button);
  expect(paymentProvider.purchaseRequests).toHaveLength(1);
});

describe.each([
  ['refused', { purchaseOutcome: 'refused' }, 'The payment didn’t go through'],
  ['cancelled', { purchaseOutcome: 'cancelled' }, 'Canceled. Nothing was charged.'],
  ['pending', { purchaseOutcome: 'pending' }, 'Waiting for approval'],
  ['offline', { connection: 'offline' }, 'Can’t reach the store'],
  ['unavailable', { connection: 'unavailable' }, 'The store isn’t available'],
])('the outcome %s', (_outcome, storeFields, expectedText) => {
  test('is explained', async () => {
    await buyPremium(storeFields);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('leaves Premium locked', async () => {
    expect(await readSettings(await buyPremium(storeFields), 'entitlement')).toEqual({
      isPremium: false,
      purchaseStartedAt: PURCHASE_STARTED_AT,
    });
  });
});

describe('a slow store', () => {
  test('is awaited for 29.9 seconds', async () => {
    await advanceTime(await buyPremium({ connection: 'unresponsive' }), 29_100);
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });

  test('times out at 30 seconds', async () => {
    await advanceTime(await buyPremium({ connection: 'unresponsive' }), 29_200);
    expect(screen.getByText('The store is taking too long')).toBeVisible();
  });

  test('can be retried after the timeout', async () => {
    const services = await buyPremium({ connection: 'unresponsive' });
    await advanceTime(services, 30_000);
    services.paymentProvider.connection = 'online';
    await pressAndAwaitStore(services, 'Try again');
    expect(screen.getByRole('heading', { name: 'Premium is yours' })).toBeVisible();
  });

  test('unlocks Premium when it answers after the timeout and the screen has closed', async () => {
    const services = await buyPremium({ delayMilliseconds: 45_000 });
    await advanceTime(services, 30_000);
    await pressButton('Close');
    await advanceTime(services, 15_000);
    expect((await readSettings(services, 'entitlement')).isPremium).toBe(true);
  });
});

describe('a pending purchase', () => {
  test('unlocks Premium when it is approved', async () => {
    const services = await buyPremium({ purchaseOutcome: 'pending' });
    await pressButton('Done');
    await flushPendingWork(() => services.paymentProvider.completePurchase());
    expect((await readSettings(services, 'entitlement')).isPremium).toBe(true);
  });

  test('unlocks Premium at the next launch when it was approved while the app was closed', async () => {
    const services = await buyPremium({ purchaseOutcome: 'pending' });
    await screen.unmount();
    await services.paymentProvider.completePurchase();
    await launchApp(services);
    expect((await readSettings(services, 'entitlement')).isPremium).toBe(true);
  });
});

describe('queries to the store during a launch and a resume', () => {
  test.each([
    ['no purchase was started', undefined, 'notOwned', 0],
    ['the purchase is owned', 0, 'alreadyOwned', 1],
    ['the purchase is new and may be unfinished', 0, 'success', 2],
    ['no purchase is found after 29 days', 29, 'notOwned', 2],
    ['no purchase is found after 30 days', 30, 'notOwned', 1],
    ['the store is offline after 30 days', 30, 'offline', 2],
  ])('when %s', async (_description, elapsedDayCount, status, expectedQueryCount) => {
    const purchaseStartedAt =
      elapsedDayCount === undefined ? undefined : PURCHASE_STARTED_AT - elapsedDayCount * MILLISECONDS_PER_DAY;
    const services = await createTestServices({ data: { entitlement: { purchaseStartedAt } } });
    services.paymentProvider.findPurchase = jest.fn(async () => ({ status }));

    await resumeAfterBackground(await launchApp(services), 1000);

    expect(services.paymentProvider.findPurchase).toHaveBeenCalledTimes(expectedQueryCount);
  });
});

test('opening Premium finds a purchase that this install did not start', async () => {
  const { paymentProvider } = await renderApp({ data: {} });
  await paymentProvider.setOwnership('device');
  await openRoute('Premium');
  expect(screen.getByRole('heading', { name: 'Premium is yours' })).toBeVisible();
});

describe.each([BUY_BUTTON_NAME, 'Restore my purchase'])('"%s" with a purchase from another phone', (buttonName) => {
  async function recoverPurchase() {
    const services = await openPremium();
    await services.paymentProvider.setOwnership('account');
    await pressAndAwaitStore(services, buttonName);
    return services;
  }

  test('restores Premium', async () => {
    await recoverPurchase();
    expect(screen.getByText('Premium is restored')).toBeVisible();
  });

  test('records no purchase', async () => {
    expect(countPurchaseEvents(await recoverPurchase())).toBe(0);
  });
});

test('a restore without a purchase says so', async () => {
  await pressAndAwaitStore(await openPremium(), 'Restore my purchase');
  expect(screen.getByText('No purchase found')).toBeVisible();
});

test('retrying a restore does not start a purchase', async () => {
  const services = await openPremium({ connection: 'offline' });
  await pressAndAwaitStore(services, 'Restore my purchase');
  await pressAndAwaitStore(services, 'Try again');
  expect(services.paymentProvider.purchaseRequests).toEqual([]);
});

test('a price that failed to load can be loaded again', async () => {
  const { paymentProvider } = await renderApp({ data: {} });
  paymentProvider.connection = 'offline';
  await openRoute('Premium');
  paymentProvider.connection = 'online';
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: BUY_BUTTON_NAME })).toBeVisible();
});

test.each([
  [{ purchaseOutcome: 'refused' }, 'Purchase, Declined'],
  [{ connection: 'offline' }, 'Store, No connection'],
])('a purchase with %j stops at "%s"', async (storeFields, expectedLabel) => {
  await buyPremium(storeFields);
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});
