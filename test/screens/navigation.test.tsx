import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { openRoute, renderApp, resumeAfterBackground } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const DAY_LOG_PARAMS = { date: '2027-05-12' };

describe('a card route', () => {
  test('has a Back button above the tabs', async () => {
    await renderApp({ scenario: 'empty' });

    await openRoute('Disclaimer');

    expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
  });

  test('limits the back swipe to the edge of the screen', async () => {
    await renderApp({ scenario: 'empty' });

    await openRoute('Disclaimer');

    expect(navigationRef.getCurrentOptions().fullScreenGestureEnabled).toBe(false);
  });

  test.each([
    ['modal', 'DayLog', DAY_LOG_PARAMS],
    ['sheet', 'ModeSwitch', undefined],
  ])('has a Close button above a %s', async (_presentation, routeName, params) => {
    await renderApp({ scenario: 'empty' });
    await openRoute(routeName, params);

    await openRoute('Disclaimer');

    expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
  });
});

test('opening a dialog dismisses the keyboard', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(/^Language/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('back navigation', () => {
  async function renderLockedApp() {
    const services = await renderApp({ data: { lockSettings: { isEnabled: true } } });
    await openRoute('DayLog', DAY_LOG_PARAMS);
    services.authenticator.result = 'cancelled';
    await resumeAfterBackground(services, 120_000);
    return services;
  }

  test('by button is prevented while the app is locked', async () => {
    const services = await renderLockedApp();

    expect(services.appLifecycle.isBackNavigationPrevented).toBe(true);
  });

  test('by swipe is prevented while the app is locked', async () => {
    await renderLockedApp();

    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  });

  test('by button is allowed again after unlocking', async () => {
    const services = await renderLockedApp();
    services.authenticator.result = 'authenticated';

    await pressButton('Unlock');

    expect(services.appLifecycle.isBackNavigationPrevented).toBe(false);
  });
});
