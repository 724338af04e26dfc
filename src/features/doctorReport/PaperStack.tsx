import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/ui/layout';
import { CARD_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

/** Draws `children` on the top sheet of a stack of paper. */
export function PaperStack({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const paperStyle = [styles.paper, { backgroundColor: colors.surface }];
  return (
    <View style={[styles.backdrop, { backgroundColor: colors.accentSoft }]}>
      <View style={[paperStyle, styles.rearSheet]} />
      <Column gap={16} style={[paperStyle, styles.frontSheet]}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderRadius: CARD_RADIUS, paddingHorizontal: 12, paddingVertical: 14 },
  paper: { borderRadius: 6, boxShadow: '0 1px 6px rgba(42, 30, 38, 0.14)' },
  rearSheet: { height: 20, marginBottom: -13, marginHorizontal: 12, opacity: 0.7 },
  frontSheet: { paddingHorizontal: 16, paddingVertical: 18 },
});
