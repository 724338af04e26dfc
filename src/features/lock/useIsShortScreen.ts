import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_HEIGHT = 760;

/** True when the PIN pad needs smaller keys to fit without scrolling. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MINIMUM_REGULAR_HEIGHT;
}
