import { advanceTime, openRoute, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

export const BUY_BUTTON_NAME = 'Buy once for €14.99';

/** Applies `storeFields` after the price has loaded. */
export async function openPremium(storeFields = {}) {
  const services = await renderApp({ data: { analyticsSettings: { isEnabled: true, installId: 'analytics-id' } } });
  await openRoute('Premium');
  Object.assign(services.paymentProvider, storeFields);
  return services;
}

export async function pressAndAwaitStore(services, buttonName) {
  await pressButton(buttonName);
  await advanceTime(services, 800);
}

export async function buyPremium(storeFields) {
  const services = await openPremium(storeFields);
  await pressAndAwaitStore(services, BUY_BUTTON_NAME);
  return services;
}
