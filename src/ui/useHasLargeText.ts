import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True at the system's accessibility text sizes, where text needs the width that decoration would use. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
