import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { APP_NAME } from '@/domain/appName';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column } from '@/ui/layout';
import { ScreenGlow } from '@/ui/screen/ScreenGlow';
import { Text } from '@/ui/Text';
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

/** The app's picture and name, centered in the available height, above `children`. */
export function AppEmblem({ children }: PropsWithChildren): ReactElement {
  return (
    <Column align="center" justify="center" gap={8} style={{ flexGrow: 1 }}>
      <MoonOverHills maximumWidth={250} />
      <Text variant="title" role="heading" style={{ marginTop: 16 }}>
        {APP_NAME}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingTop: 8, gap: SECTION_GAP },
});
