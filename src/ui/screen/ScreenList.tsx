import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '@/ui/theme/metrics';

// In viewport heights: the visible one, and two on each side.
const WINDOW_SIZE = 5;

type ScreenListProps<Item> = FlatListProps<Item> & {
  /** About as many rows as fill the viewport. Each render adds at most this many. */
  visibleRowCount: number;
};

/** The virtualized content of a `Screen` that is not scrollable. */
export function ScreenList<Item>({
  visibleRowCount,
  contentContainerStyle,
  ...props
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={visibleRowCount}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_GUTTER } });
