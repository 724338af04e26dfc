import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PackCellState } from '@/domain/contraception/listPackCells';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, PILL_RADIUS } from '@/ui/theme/metrics';
import type { Palette } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

type PillDiscProps = {
  state: PackCellState;
  /** Null draws a check mark. A late pill always shows a clock. */
  text: string | null;
  isCurrent?: boolean;
};

function getDiscStyle({ state, isCurrent }: PillDiscProps, colors: Palette): ViewStyle {
  switch (state) {
    case 'taken':
      return { backgroundColor: colors.luteal };
    case 'late':
      return { backgroundColor: colors.warningSoft };
    case 'notLogged':
      return { backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.warning };
    case 'untracked':
      return { borderWidth: 1.5, borderColor: colors.luteal };
    case 'break':
      return { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted };
    case 'pending':
      return {
        backgroundColor: isCurrent ? colors.accent : colors.surface,
        boxShadow: '0 1px 3px rgba(42, 30, 38, 0.14)',
      };
  }
}

function DiscContent({ state, text, isCurrent }: PillDiscProps): ReactElement {
  if (state === 'late') return <Icon icon={Clock} size={18} color="warning" />;
  if (text === null) return <Icon icon={Check} size={18} color="accent" />;
  const activeColor = isCurrent && state === 'pending' ? 'onAccent' : 'text';
  const color = state === 'break' || state === 'untracked' ? 'textMuted' : activeColor;
  return (
    <Text variant="captionStrong" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {text}
    </Text>
  );
}

/** Fills its parent. */
export function PillDisc(props: PillDiscProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, getDiscStyle(props, colors)]}>
      <DiscContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { flex: 1, borderRadius: PILL_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
