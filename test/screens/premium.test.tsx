import { fireEvent, screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { readSettings } from '@test/committedData';
import {
  advanceTime,
  flushPendingWork,
  launchApp,
  openRoute,
  renderApp,
  restartApp,
  resumeAfterBackground,
} from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const BUY_BUTTON_NAME = 'Buy once for €14.99';
const AD_NAME = /^Ad,/;
const LINEN_BACKGROUND = '#FBF7F4';
const INK_BACKGROUND = '#F3F3F3';

/** Applies `storeFields` after the price has loaded. */
async function openPremium(storeFields = {}) {
  const services = await renderApp({ data: { analyticsSettings: { isEnabled: true, installId: 'analytics-id' } } });
  await openRoute('Premium');
  Object.assign(services.paymentProvider, storeFields);
  return services;
}

async function pressAndAwaitStore(services, buttonName) {
  await pressButton(buttonName);
  await advanceTime(services, 800);
}

async function buyPremium(storeFields) {
  const services = await openPremium(storeFields);
  await pressAndAwaitStore(services, BUY_BUTTON_NAME);
  return services;
}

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
    expect(await readSettings(await buyPremium(storeFields), 'entitlement')).toEqual({ isPremium: false });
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

describe('themes', () => {
  async function selectInk(data = {}) {
    const services = await renderApp({ data });
    await openRoute('Themes');
    await pressControl('radio', /^Ink/);
    return services;
  }

  async function startInkTrial() {
    const services = await selectInk();
    await pressButton('Try Ink free for 24 hours');
    return services;
  }

  test('with Premium, selecting a theme applies it', async () => {
    const { windowAppearance } = await selectInk({ entitlement: { isPremium: true } });
    expect(windowAppearance.backgroundColor).toBe(INK_BACKGROUND);
  });

  test('without Premium, selecting a theme does not apply it', async () => {
    expect((await selectInk()).windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('the screen previews the selected theme in dark', async () => {
    await selectInk();
    await pressButton('Preview in dark');
    expect(screen.getByRole('button', { name: /^Try Ink/ })).toHaveStyle({ backgroundColor: '#EBEBEB' });
  });

  test('a trial applies the theme across a restart', async () => {
    const services = await startInkTrial();
    await restartApp(services);
    expect(services.windowAppearance.backgroundColor).toBe(INK_BACKGROUND);
  });

  test('a trial shows its time left', async () => {
    await advanceTime(await startInkTrial(), 1.5 * MILLISECONDS_PER_HOUR);
    expect(screen.getByText('Free trial: 22 h 30 min left')).toBeVisible();
  });

  test.each([
    ['open', advanceTime],
    ['in the background', resumeAfterBackground],
  ])('a trial reverts while the app is %s', async (_state, elapseTime) => {
    const services = await startInkTrial();
    await elapseTime(services, 24 * MILLISECONDS_PER_HOUR);
    expect(services.windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('a trial reverts while the app is closed', async () => {
    const services = await startInkTrial();
    await screen.unmount();
    services.clock.now += 24 * MILLISECONDS_PER_HOUR;
    await launchApp(services);
    expect(services.windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('an expired trial stays expired after the clock is set back', async () => {
    const services = await startInkTrial();
    await advanceTime(services, 24 * MILLISECONDS_PER_HOUR);
    services.clock.now -= 12 * MILLISECONDS_PER_HOUR;
    await restartApp(services);
    expect(services.windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('after its trial a theme is offered with Premium only', async () => {
    await advanceTime(await startInkTrial(), 24 * MILLISECONDS_PER_HOUR);
    expect(screen.getByRole('button', { name: 'Get Ink with Premium' })).toBeVisible();
  });

  test('a stored paid theme without Premium falls back to the default', async () => {
    const { windowAppearance } = await renderApp({ data: { themeSettings: { themeId: 'ink' } } });
    expect(windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('the chosen appearance reaches the native window', async () => {
    const { windowAppearance } = await renderApp({ data: { profile: { appearance: 'dark' } } });
    expect(windowAppearance).toMatchObject({ colorScheme: 'dark', backgroundColor: '#161115' });
  });
});

describe('the ad banner', () => {
  test('appears once on Home in the free version', async () => {
    await renderApp({ scenario: 'regular-cycles' });
    expect(screen.getAllByRole('button', { name: AD_NAME })).toHaveLength(1);
  });

  test('disappears with Premium', async () => {
    await buyPremium();
    await pressButton('Continue');
    expect(screen.queryByRole('button', { name: AD_NAME })).toBeNull();
  });

  test.each(['health-notices', 'baby-newborn', 'perimenopause-bleeding'])(
    'is absent in the scenario %s',
    async (scenario) => {
      await renderApp({ scenario });
      expect(screen.queryByRole('button', { name: AD_NAME })).toBeNull();
    },
  );

  test('for themes opens the themes', async () => {
    await renderApp({ data: {}, today: '2027-05-13' });
    await pressButton(AD_NAME);
    expect(screen.getByRole('heading', { name: 'Themes' })).toBeVisible();
  });

  test('of a sponsor opens its link', async () => {
    const ad = {
      destination: { type: 'link', url: 'https://example.com' },
      textByLanguage: { en: { title: 'Sponsor', message: 'Message' } },
    };
    const adProvider = { selectAd: () => ad, openLink: jest.fn() };
    await renderApp({ data: {}, overrides: { adProvider } });
    await pressButton('Ad, Sponsor, Message');
    expect(adProvider.openLink).toHaveBeenCalledWith('https://example.com');
  });
});

test.each([
  [{ purchaseOutcome: 'refused' }, 'Purchase, Declined'],
  [{ connection: 'offline' }, 'Store, No connection'],
])('a purchase with %j stops at "%s"', async (storeFields, expectedLabel) => {
  await buyPremium(storeFields);
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});
