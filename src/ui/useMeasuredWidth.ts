import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { CARD_PADDING, SCREEN_GUTTER } from './theme/metrics';

/**
 * The width in whole points of the view that receives the returned `onLayout`. Until the first layout it is a card's
 * inner width, so a view that fills a card renders once.
 */
export function useMeasuredWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.round(window.width) - 2 * (SCREEN_GUTTER + CARD_PADDING));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(Math.round(nativeEvent.layout.width));
    }
  }
  return [width, handleLayout];
}
