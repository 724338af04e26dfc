import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { BREAST_SIDES, type BreastSide, type Feed } from '@/domain/baby/baby';
import { isQuantityValid, SIDE_MILLISECOND_LIMITS } from '@/domain/baby/entryValidation';
import { SIDE_DURATION_FIELDS } from '@/domain/baby/feedTimer';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { FEED_TYPE_ICONS } from '@/features/baby/careCategories';
import { formatDuration } from '@/i18n/formatDuration';
import { Icon } from '@/ui/Icon';
import { getArcPath } from '@/ui/illustrations/arcGeometry';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

const SIZE = 168;
const CENTER = SIZE / 2;
const ARC_RADIUS = 77;
const ARC_INSET_TURNS = 0.025;
const ARC_STROKE = { strokeWidth: 13, strokeLinecap: 'round', fill: 'none' } as const;
const MINIMUM_FULL_ARC_MILLISECONDS = 20 * MILLISECONDS_PER_MINUTE;

/** The arc rises from the bottom of the dial along `side`. `fraction` is from 0 to 1. */
function getSideArcPath(side: BreastSide, fraction: number): string {
  const lengthTurns = fraction * (0.5 - 2 * ARC_INSET_TURNS);
  const startTurn = side === 'left' ? 0.5 + ARC_INSET_TURNS : 0.5 - ARC_INSET_TURNS - lengthTurns;
  return getArcPath(CENTER, ARC_RADIUS, startTurn, startTurn + lengthTurns);
}

/** A blank or invalid duration is drawn as 0. */
function getSideMilliseconds(feed: Feed, side: BreastSide): number {
  const milliseconds = feed[SIDE_DURATION_FIELDS[side]] ?? 0;
  return isQuantityValid(milliseconds, SIDE_MILLISECOND_LIMITS) ? milliseconds : 0;
}

/** The total duration of a breast feed, between one arc for each side. */
export function SideDurationDial({ feed }: { feed: Feed }): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  const durations = { left: getSideMilliseconds(feed, 'left'), right: getSideMilliseconds(feed, 'right') };
  const fullArcMilliseconds = Math.max(MINIMUM_FULL_ARC_MILLISECONDS, durations.left, durations.right);
  const timedSides = BREAST_SIDES.filter((side) => durations[side] > 0);
  return (
    <View style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle cx={CENTER} cy={CENTER} r={62} fill={colors.warningSoft} />
          <Path
            d={getSideArcPath('left', 1) + getSideArcPath('right', 1)}
            stroke={colors.surfaceMuted}
            {...ARC_STROKE}
          />
          {timedSides.map((side) => (
            <Path
              key={side}
              d={getSideArcPath(side, durations[side] / fullArcMilliseconds)}
              stroke={colors.warning}
              {...ARC_STROKE}
            />
          ))}
        </Svg>
      </View>
      <Icon icon={FEED_TYPE_ICONS.breast} size={30} color="warning" />
      {timedSides.length > 0 && (
        <Text variant="heading" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.total}>
          {formatDuration(i18n, durations.left + durations.right)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center', gap: 2 },
  total: { maxWidth: 104 },
});
