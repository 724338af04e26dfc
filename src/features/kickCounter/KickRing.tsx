import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { type KickSessionState, TARGET_KICK_COUNT } from '@/domain/pregnancy/kickSession';
import { getArcPath } from '@/ui/illustrations/arcGeometry';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { TimerText } from '@/ui/TimerText';

const SIZE = 250;
const CENTER = SIZE / 2;
const RING_RADIUS = 115;
const SEGMENT_INSET_TURNS = 0.017;

/** One segment per kick, around the count and the elapsed time. */
export function KickRing({
  kickCount,
  elapsedMilliseconds,
}: Pick<KickSessionState, 'kickCount' | 'elapsedMilliseconds'>): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={96}
            fill={kickCount === TARGET_KICK_COUNT ? colors.fertileSoft : colors.surface}
          />
          {Array.from({ length: TARGET_KICK_COUNT }, (_, index) => (
            <Path
              key={index}
              d={getArcPath(
                CENTER,
                RING_RADIUS,
                index / TARGET_KICK_COUNT + SEGMENT_INSET_TURNS,
                (index + 1) / TARGET_KICK_COUNT - SEGMENT_INSET_TURNS,
              )}
              stroke={index < kickCount ? colors.fertile : colors.border}
              strokeWidth={18}
              strokeLinecap="round"
              fill="none"
            />
          ))}
        </Svg>
      </View>
      <Column accessible aria-label={t`${kickCount} of 10 kicks`} aria-live="polite" align="center" gap={0}>
        <Text variant="display">{kickCount}</Text>
        <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{t`of 10 kicks`}</Text>
      </Column>
      <TimerText durationMilliseconds={elapsedMilliseconds} variant="heading" color="fertile" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 4,
  },
});
