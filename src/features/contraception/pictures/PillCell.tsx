import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PackCell, PackCellState } from '@/domain/contraception/listPackCells';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { MINIMUM_TOUCH_SIZE, PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';

import { PillDisc } from './PillDisc';

export const PILL_STATE_LABELS = {
  taken: msg({ message: 'Taken', context: 'pill' }),
  late: msg({ message: 'Late', context: 'pill' }),
  notLogged: msg`Not logged`,
  untracked: msg`Not logged`,
  pending: null,
  break: msg`Break`,
} satisfies Record<PackCellState, MessageDescriptor | null>;

type PillCellProps = { cell: PackCell; text: string | null; isCurrent: boolean; onPress?: PressHandler };

/** One day of a pack or of a month. A future day has no `onPress`. */
export function PillCell({ cell, text, isCurrent, onPress }: PillCellProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const { dayNumber, date, state } = cell;
  const stateLabel = PILL_STATE_LABELS[state];
  const label = joinLabels(t`Day ${dayNumber}`, formatDate(date, 'longWithWeekday'), stateLabel && i18n._(stateLabel));
  const disc = (
    <View style={[styles.outline, { borderColor: isCurrent ? colors.accent : 'transparent' }]}>
      <PillDisc state={state} text={text} isCurrent={isCurrent} />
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
  cell: { minHeight: MINIMUM_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  outline: { width: '100%', maxWidth: 54, aspectRatio: 1, borderRadius: PILL_RADIUS, borderWidth: 2, padding: 1.5 },
});
