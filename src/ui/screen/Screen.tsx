import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, use, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SECTION_GAP } from '@/ui/theme/metrics';
import type { Tone } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

import { NavigationBar } from './NavigationBar';
import { RouteFrameContext } from './RouteFrameContext';
import { ScreenGlow } from './ScreenGlow';
import { ToastHost } from './ToastHost';

const KEYBOARD_CLEARANCE = 40;

type ScreenLayoutProps = PropsWithChildren<{
  /** Adds a navigation bar with this title and a back or close button. */
  title?: string;
  /** Drawn at the end of the navigation bar. */
  titleAction?: ReactNode;
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  glow?: Tone;
  /** False when `children` is a `ScreenList`. */
  isScrollable?: boolean;
  /** Use `top` when the main controls are at the bottom of the content, where the toast would cover them. */
  toastEdge?: 'top' | 'bottom';
}>;

/** Owns the safe area, scrolling, the keyboard and the toast of one route. */
export function Screen({
  title,
  titleAction,
  header,
  footer,
  glow,
  isScrollable = true,
  toastEdge = 'bottom',
  children,
}: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isModal, banner } = use(RouteFrameContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  // An iOS modal is a sheet that starts below the status bar. The tab bar covers the bottom inset.
  const topInset = isModal && Platform.OS === 'ios' ? SECTION_GAP : insets.top;
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const hasFooter = Boolean(footer);
  const footerHeight = hasFooter ? measuredFooterHeight : 0;
  const contentBottomInset = hasFooter ? 0 : bottomInset;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: topInset }]}>
      {glow && <ScreenGlow tone={glow} />}
      {banner}
      {title !== undefined && <NavigationBar title={title} action={titleAction} isModal={isModal} />}
      {Boolean(header) && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: contentBottomInset + SCREEN_GUTTER }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentBottomInset }]}>{children}</View>
      )}
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background, paddingBottom: bottomInset + 8 }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      <ToastHost position={toastEdge === 'top' ? { top: topInset } : { bottom: footerHeight + contentBottomInset }} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 8, gap: 8 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingTop: 8, gap: SECTION_GAP },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 10, gap: 8 },
});
