import type { PropsWithChildren, ReactElement } from 'react';
import { createContext, use } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useCardStyle } from './Card';
import { useTheme } from './theme/ThemeContext';

const DIVIDER_WIDTH = 1;

const IsInListGroupContext = createContext(false);

/** A card of rows with dividers. Each row draws its top divider, and the group clips the first one. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const cardStyle = useCardStyle();
  return (
    <View style={[cardStyle, { paddingVertical: 4 }]}>
      <View style={{ overflow: 'hidden' }}>
        <View style={{ marginTop: -DIVIDER_WIDTH }}>
          <IsInListGroupContext value>{children}</IsInListGroupContext>
        </View>
      </View>
    </View>
  );
}

/** The style of a row: divided inside a `ListGroup`, and a card of its own elsewhere. */
export function useRowStyle(): ViewStyle {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const groupedStyle = { paddingVertical: 12, borderTopWidth: DIVIDER_WIDTH, borderTopColor: colors.border };
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    ...(use(IsInListGroupContext) ? groupedStyle : cardStyle),
  };
}
