import { BackHandler } from 'react-native';

import { nativeAppLifecycle } from './nativeAppLifecycle';

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
  jest.spyOn(BackHandler, 'exitApp').mockReturnValue(undefined);
});

/** Returns whether the press was consumed. */
function pressBackButton() {
  const [, listener] = BackHandler.addEventListener.mock.lastCall;
  return listener();
}

describe('preventBackNavigation', () => {
  test('keeps a back press from the navigator', () => {
    nativeAppLifecycle.preventBackNavigation();

    expect(pressBackButton()).toBe(true);
  });

  test('leaves the app on a back press', () => {
    nativeAppLifecycle.preventBackNavigation();

    pressBackButton();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  test('returns a function that removes its listener', () => {
    const allowBackNavigation = nativeAppLifecycle.preventBackNavigation();

    allowBackNavigation();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
