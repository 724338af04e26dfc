import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MONTHS_PER_YEAR } from '@/domain/dates/months';
import { joinLabels } from '@/i18n/joinLabels';
import { getArcPath, getCirclePoint, getDotsPath } from '@/ui/illustrations/arcGeometry';
import { Column } from '@/ui/layout';
import { Tag, type TagProps } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useHasLargeText } from '@/ui/useHasLargeText';

const WIDTH = 280;
const HEIGHT = 238;
const CENTER = WIDTH / 2;
const ARC_WIDTH = 23;
const RADIUS = CENTER - ARC_WIDTH / 2;
const START_TURN = -0.36;
const ARC_TURNS = 0.72;
// An arc of zero length is not drawn, so day 0 keeps this fraction.
const MINIMUM_FRACTION = 0.0001;

const MONTH_POINTS = Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, monthIndex) =>
  getCirclePoint(CENTER, RADIUS, START_TURN + (ARC_TURNS * monthIndex) / MONTHS_PER_YEAR),
);

/** `fraction` is the elapsed part of the 12 months, from 0 to 1. */
type MarkerGaugeProps = { fraction: number; figure: string; caption: string; tag: TagProps };

export function MarkerGauge({ fraction, figure, caption, tag }: MarkerGaugeProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const elapsedPointCount = Math.floor(fraction * MONTHS_PER_YEAR) + 1;
  const arcs = [
    { arcFraction: 1, color: colors.border },
    { arcFraction: Math.max(MINIMUM_FRACTION, fraction), color: colors.accent },
  ];
  return (
    <Column gap={0} align="center" accessible role="img" aria-label={joinLabels(`${figure} ${caption}`, tag.label)}>
      <View style={styles.frame}>
        <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {arcs.map(({ arcFraction, color }, index) => (
            <Path
              key={index}
              d={getArcPath(CENTER, RADIUS, START_TURN, START_TURN + ARC_TURNS * arcFraction)}
              stroke={color}
              strokeWidth={ARC_WIDTH}
              strokeLinecap="round"
              fill="none"
            />
          ))}
          {fraction < 1 && <Path d={getDotsPath(MONTH_POINTS.slice(elapsedPointCount), 2.2)} fill={colors.textMuted} />}
          <Path d={getDotsPath(MONTH_POINTS.slice(0, elapsedPointCount), 2.2)} fill={colors.onAccent} />
        </Svg>
        <Text variant="display" align="center">
          {figure}
        </Text>
        <Column gap={10} align="center">
          <Text color="textMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {caption}
          </Text>
          {!hasLargeText && <Tag {...tag} />}
        </Column>
      </View>
      {hasLargeText && <Tag {...tag} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    minHeight: HEIGHT,
    alignSelf: 'center',
    paddingTop: 76,
    paddingHorizontal: 38,
    marginVertical: 6,
  },
});
