import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { nativeWindowAppearance } from './nativeWindowAppearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the appearance %s sets the native color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => undefined);
  nativeWindowAppearance.setColorScheme(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('the background color reaches the root view', async () => {
  await nativeWindowAppearance.setBackgroundColor('#161115');
  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#161115');
});
