import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PackCell, PackCellState } from '@/domain/contraception/listPackCells';
import { useFormats } from '@/i18n/LocaleProvider';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, MINIMUM_TOUCH_SIZE, PILL_RADIUS } from '@/ui/theme/metrics';
import type { Palette } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { joinLabels, type PressHandler, Touchable } from '@/ui/Touchable';

const STATE_LABELS: Record<PackCellState, MessageDescriptor | null> = {
  taken: msg({ message: 'Taken', context: 'pill' }),
  late: msg({ message: 'Late', context: 'pill' }),
  notLogged: msg`Not logged`,
  untracked: msg`Not logged`,
  pending: null,
  break: msg`Break`,
};

function getDiscStyle(state: PackCellState, isCurrent: boolean, colors: Palette): ViewStyle {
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

type PillCellProps = { cell: PackCell; isCurrent: boolean; onPress?: PressHandler };

function DiscContent({ cell: { state, dayNumber }, isCurrent }: PillCellProps): ReactElement {
  if (state === 'taken') return <Icon icon={Check} size={18} color="accent" />;
  if (state === 'late') return <Icon icon={Clock} size={18} color="warning" />;
  const activeColor = isCurrent ? 'onAccent' : 'text';
  const color = state === 'break' || state === 'untracked' ? 'textMuted' : activeColor;
  return (
    <Text variant="captionStrong" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {dayNumber}
    </Text>
  );
}

/** One day of the pack. A future day has no `onPress`. */
export function PillCell({ cell, isCurrent, onPress }: PillCellProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const { dayNumber, date, state } = cell;
  const stateLabel = STATE_LABELS[state];
  const label = joinLabels(t`Day ${dayNumber}`, formatDate(date, 'longWithWeekday'), stateLabel && i18n._(stateLabel));
  const disc = (
    <View style={[styles.halo, { borderColor: isCurrent ? colors.accent : 'transparent' }]}>
      <View style={[styles.disc, getDiscStyle(state, isCurrent, colors)]}>
        <DiscContent cell={cell} isCurrent={isCurrent} />
      </View>
    </View>
  );
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={styles.cell}>
      {disc}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {disc}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '14.28%', minHeight: MINIMUM_TOUCH_SIZE, paddingVertical: 2, alignItems: 'center' },
  halo: { width: '100%', maxWidth: 54, aspectRatio: 1, borderRadius: PILL_RADIUS, borderWidth: 2, padding: 2 },
  disc: { flex: 1, borderRadius: PILL_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
