import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import { joinLabels } from '@/i18n/joinLabels';
import { getArcPath, getCirclePoint } from '@/ui/illustrations/arcGeometry';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { MethodIllustration } from './MethodIllustration';

const SIZE = 244;
const CENTER = SIZE / 2;
const RADIUS = 106;
const STROKE_WIDTH = 17;
const BREAK_STROKE_WIDTH = 7;
// Room for the round cap of a segment and half of the gap to its neighbor.
const INSET_TURN = 0.0175;

type SegmentDialProps = {
  method: ContraceptionMethod;
  segmentCount: number;
  /** The segments after these are drawn thin, as a break. */
  activeSegmentCount: number;
  /** From `segmentCount` on, every segment is elapsed and none is marked. */
  currentIndex: number;
  figure: string;
  caption: string;
};

/** A circle of days or weeks around the drawing of `method`. */
export function SegmentDial(props: SegmentDialProps): ReactElement {
  const { method, segmentCount, activeSegmentCount, currentIndex, figure, caption } = props;
  const { colors } = useTheme();
  const marker = getCirclePoint(CENTER, RADIUS, (currentIndex + 0.5) / segmentCount);

  function renderSegment(index: number): ReactElement {
    const isBreak = index >= activeSegmentCount;
    const futureColor = isBreak ? colors.textMuted : colors.surface;
    return (
      <Path
        key={index}
        d={getArcPath(CENTER, RADIUS, index / segmentCount + INSET_TURN, (index + 1) / segmentCount - INSET_TURN)}
        fill="none"
        stroke={index <= currentIndex ? colors.accent : futureColor}
        strokeOpacity={isBreak && index > currentIndex ? 0.45 : 1}
        strokeWidth={isBreak ? BREAK_STROKE_WIDTH : STROKE_WIDTH}
        strokeLinecap="round"
      />
    );
  }

  return (
    <View accessible role="img" aria-label={joinLabels(figure, caption)} style={styles.dial}>
      <Svg width={SIZE} height={SIZE}>
        {Array.from({ length: segmentCount }, (_, index) => renderSegment(index))}
        {currentIndex < segmentCount && (
          <Circle cx={marker.x} cy={marker.y} r={11} fill={colors.surface} stroke={colors.accent} strokeWidth={5} />
        )}
      </Svg>
      <Column gap={0} align="center" justify="center" style={styles.center}>
        <MethodIllustration method={method} size={68} />
        <Text variant="title" align="center" maxFontSizeMultiplier={1}>
          {figure}
        </Text>
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {caption}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  center: { position: 'absolute', top: 26, bottom: 38, left: 36, right: 36 },
});
