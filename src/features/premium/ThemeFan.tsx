import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { getTheme } from '@/ui/theme/getTheme';
import { ThemeContext, useTheme } from '@/ui/theme/ThemeContext';

/** The app's picture in the current theme, between two copies in paid themes. */
export function ThemeFan(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      {(['sage', 'ocean'] as const).map((themeId) => {
        const palette = getTheme(themeId, isDark).colors;
        // The hills take the period color, which is red in every theme, so the copies substitute their accent.
        const accentPalette = { ...palette, period: palette.accent, periodSoft: palette.accentSoft };
        return (
          <View key={themeId} style={[styles.side, styles[themeId]]}>
            <ThemeContext value={{ colors: accentPalette, isDark }}>
              <MoonOverHills />
            </ThemeContext>
          </View>
        );
      })}
      <View style={[styles.center, { backgroundColor: colors.background }]}>
        <MoonOverHills />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 280, alignSelf: 'center', alignItems: 'center' },
  center: { width: 156, padding: 4, borderRadius: 16, borderTopLeftRadius: 78, borderTopRightRadius: 78 },
  side: { position: 'absolute', bottom: 4, width: 108 },
  sage: { left: 0 },
  ocean: { right: 0 },
});
