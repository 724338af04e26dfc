import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { CARD_PADDING, SCREEN_GUTTER } from './theme/metrics';

const TYPICAL_PHONE_WIDTH = 390;

/** The width of the view that receives the returned `onLayout`. Until the first layout, a card's inner width. */
export function useMeasuredWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, TYPICAL_PHONE_WIDTH) - 2 * (SCREEN_GUTTER + CARD_PADDING));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }
  return [width, handleLayout];
}
