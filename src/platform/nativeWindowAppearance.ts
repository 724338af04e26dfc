import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { WindowAppearance } from '@/services/WindowAppearance';

export const nativeWindowAppearance: WindowAppearance = {
  setColorScheme: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  setBackgroundColor: (color) => setBackgroundColorAsync(color),
};
