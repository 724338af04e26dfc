import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Wheel } from '@/domain/cycle/buildWheel';
import { joinLabels } from '@/i18n/joinLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { RING_VIEW_BOX_SIZE } from '@/ui/charts/CycleRing';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/useIsCompact';

import { ConfidenceBadge } from './ConfidenceBadge';
import { useWheelText } from './useWheelText';
import { WheelRing } from './WheelRing';

const MAXIMUM_LARGE_FIGURE_LENGTH = 7;

export function CycleWheel({ wheel }: { wheel: Wheel }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const isCompact = useIsCompact();
  const isNarrow = useWindowDimensions().width < RING_VIEW_BOX_SIZE;
  const { lead, figure, detail } = useWheelText(wheel);
  const hasBadge = useCycleAnalysis().predictions.length > 0;
  const { dayNumber } = wheel;
  return (
    <View style={styles.frame}>
      <Touchable
        label={joinLabels(t`Cycle wheel, day ${dayNumber}`, `${lead} ${figure}`, detail)}
        accessibilityHint={t`Opens today’s log`}
        onPress={() => navigation.navigate('DayLog', { date: today })}
        style={styles.target}
      >
        <WheelRing wheel={wheel} />
        <View style={[styles.text, hasBadge ? styles.aboveBadge : styles.centered]}>
          <Text
            color="textMuted"
            align="center"
            variant={isCompact ? 'caption' : 'body'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.lead}
          >
            {lead}
          </Text>
          <Text
            variant="display"
            align="center"
            allowFontScaling={false}
            style={(isNarrow || figure.length > MAXIMUM_LARGE_FIGURE_LENGTH) && styles.smallFigure}
          >
            {figure}
          </Text>
          <Text
            color="textMuted"
            align="center"
            variant={isNarrow ? 'footnote' : 'caption'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        </View>
      </Touchable>
      <View style={styles.badge}>
        <ConfidenceBadge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: RING_VIEW_BOX_SIZE, alignSelf: 'center', marginVertical: -4 },
  target: { aspectRatio: 1 },
  text: { position: 'absolute', left: '16%', right: '16%', gap: 2 },
  aboveBadge: { bottom: '38.5%' },
  centered: { top: 0, bottom: 0, justifyContent: 'center' },
  lead: { paddingHorizontal: 24 },
  smallFigure: { fontSize: 40, lineHeight: 48 },
  badge: { position: 'absolute', top: '61%', alignSelf: 'center' },
});
