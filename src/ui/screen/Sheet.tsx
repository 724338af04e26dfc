import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactElement, use } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { SCREEN_GUTTER, SECTION_GAP } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { RouteFrameContext } from './RouteFrameContext';

/** The content of a route with the `sheet` presentation: a bottom panel as tall as its content. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { banner } = use(RouteFrameContext);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + SECTION_GAP }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => navigation.goBack()} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={() => navigation.goBack()}
        style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        <Row style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton label={t`Close`} icon={X} variant="soft" onPress={() => navigation.goBack()} />
        </Row>
        {banner}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SECTION_GAP }]}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(12, 8, 11, 0.55)' },
  panel: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28, borderWidth: 1, borderBottomWidth: 0 },
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 16, paddingBottom: 6 },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, gap: SECTION_GAP },
});
