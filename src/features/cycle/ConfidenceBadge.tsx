import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Confidence } from '@/domain/cycle/cycleAnalysis';
import { CONFIDENCE_LABELS } from '@/i18n/cycleLabels';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, MINIMUM_TOUCH_SIZE, PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const BAR_HEIGHTS = [5, 9, 13];
const FILLED_BAR_COUNTS: Record<Confidence, number> = { low: 1, medium: 2, high: 3 };

export function ConfidenceBadge(): ReactElement | null {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { confidence, predictions } = useCycleAnalysis();
  if (predictions.length === 0) {
    return null;
  }
  const label = i18n._(CONFIDENCE_LABELS[confidence]);
  return (
    <Touchable
      label={label}
      accessibilityHint={t`Explains the prediction`}
      onPress={() => navigation.navigate('Confidence')}
      style={styles.target}
    >
      <Row gap={6} style={[styles.badge, { backgroundColor: colors.accentSoft }]}>
        <Row gap={1.5} align="flex-end">
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              style={[
                styles.bar,
                { height, backgroundColor: colors.accent, opacity: index < FILLED_BAR_COUNTS[confidence] ? 1 : 0.25 },
              ]}
            />
          ))}
        </Row>
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  badge: { borderRadius: PILL_RADIUS, paddingHorizontal: 11, paddingVertical: 5 },
  bar: { width: 3.5, borderRadius: 2 },
});
