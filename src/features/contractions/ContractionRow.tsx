import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROLONGED_DURATION_MILLISECONDS } from '@/domain/pregnancy/analyzeContractions';
import type { MeasuredContraction } from '@/domain/pregnancy/contraction';
import { formatTimer } from '@/i18n/formatDuration';
import { joinLabels } from '@/i18n/joinLabels';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { Row } from '@/ui/layout';
import { useRowStyle } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const MAXIMUM_BAR_WIDTH_PERCENT = 75;

/** The start time, a bar for the duration, and the interval since the previous start. */
export function ContractionRow({ contraction }: { contraction: MeasuredContraction }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatClockTime } = useInstantFormats();
  const rowStyle = useRowStyle();
  const { id, startedAt, durationMilliseconds, intervalMilliseconds } = contraction;
  const timeText = formatClockTime(startedAt);
  const durationText = durationMilliseconds === null ? t`Not timed` : formatTimer(durationMilliseconds);
  const spokenDuration =
    durationMilliseconds === null
      ? durationText
      : joinLabels(t({ message: 'Length', context: 'duration of a contraction' }), durationText);
  const interval = formatTimer(intervalMilliseconds ?? 0);
  const intervalText = intervalMilliseconds === null ? '' : t`${interval} apart`;
  return (
    <Touchable
      label={joinLabels(timeText, spokenDuration, intervalText)}
      onPress={() => navigation.navigate('Contraction', { contractionId: id })}
      style={[rowStyle, styles.row]}
    >
      <Text color="textMuted" style={styles.time}>
        {timeText}
      </Text>
      <Row gap={8} style={styles.duration}>
        {durationMilliseconds !== null && (
          <View
            style={[
              styles.bar,
              {
                backgroundColor: colors.period,
                width: `${Math.min(1, durationMilliseconds / PROLONGED_DURATION_MILLISECONDS) * MAXIMUM_BAR_WIDTH_PERCENT}%`,
              },
            ]}
          />
        )}
        <Text variant="label" style={styles.durationText}>
          {durationText}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted" align="right" style={styles.interval}>
        {intervalText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexWrap: 'wrap', gap: 8 },
  time: { minWidth: 44 },
  duration: { flexGrow: 1, flexBasis: 96 },
  bar: { height: 10, minWidth: 10, borderRadius: 5, flexShrink: 1 },
  durationText: { flexShrink: 0 },
  interval: { minWidth: 82 },
});
