import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS } from '@/ui/theme/metrics';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

export const BAND_HEIGHT = 14;

/** A pill centered in its parent, as wide as `fraction` of it. */
export function MarginBand({ fraction, color }: { fraction: number; color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(1, fraction) * 100;
  return (
    <View style={styles.container}>
      <View style={[styles.band, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  band: { height: BAND_HEIGHT, minWidth: 4, borderRadius: PILL_RADIUS },
});
