import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenGlow } from '@/ui/screen/ScreenGlow';
import { SCREEN_GUTTER, SECTION_GAP } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

/** An opaque layer over a route. Unlike `Screen`, it draws no toast, whose text could be health data. */
export function LockLayout({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScreenGlow tone="accent" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 8 }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingTop: 8, gap: SECTION_GAP },
});
