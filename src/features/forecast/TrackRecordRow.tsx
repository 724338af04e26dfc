import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackRecordEntry } from '@/domain/trackRecord/buildTrackRecord';
import { isInsideMargin } from '@/domain/trackRecord/replayForecast';
import { clampNumber } from '@/domain/units/limits';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { Icon } from '@/ui/Icon';
import { useRowStyle } from '@/ui/ListGroup';
import { RowContent } from '@/ui/ListRow';
import { PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { BAND_HEIGHT, MarginBand } from './MarginBand';

function getErrorMessage(errorDays: number): MessageDescriptor {
  const dayCount = Math.abs(errorDays);
  if (errorDays === 0) return msg`On the day`;
  return errorDays > 0
    ? msg({ message: plural(dayCount, { one: '# day later', other: '# days later' }) })
    : msg({ message: plural(dayCount, { one: '# day earlier', other: '# days earlier' }) });
}

/** `scaleDays` is the distance from the predicted day to either edge. A larger error is drawn at the edge. */
export function TrackRecordRow({ entry, scaleDays }: { entry: TrackRecordEntry; scaleDays: number }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const rowStyle = useRowStyle();
  const isInside = isInsideMargin(entry);
  const errorText = i18n._(getErrorMessage(entry.errorDays));
  const dotPercent = 50 + 50 * clampNumber(entry.errorDays / scaleDays, -1, 1);
  const label = joinLabels(
    formatDate(entry.startDate, 'longWithYear'),
    errorText,
    isInside ? t`Inside the margin` : t`Outside the margin`,
  );
  return (
    <View accessible role="listitem" aria-label={label} style={rowStyle}>
      <RowContent title={formatDate(entry.startDate, 'shortWithYear')} subtitle={errorText} />
      <View style={styles.plot}>
        <MarginBand fraction={(entry.marginDays + 0.5) / scaleDays} color="periodSoft" />
        <View style={[styles.centerLine, { backgroundColor: colors.textMuted }]} />
        <View style={[styles.dot, { left: `${dotPercent}%`, backgroundColor: colors.period }]} />
      </View>
      <Icon icon={isInside ? Check : X} color={isInside ? 'fertile' : 'warning'} />
    </View>
  );
}

const DOT_SIZE = 10;

const styles = StyleSheet.create({
  plot: { width: '38%', height: BAND_HEIGHT, justifyContent: 'center' },
  centerLine: { position: 'absolute', left: '50%', top: -5, bottom: -5, width: 1, marginLeft: -0.5 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginLeft: -DOT_SIZE / 2, borderRadius: PILL_RADIUS },
});
