import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getDotsPath, type Point } from '@/ui/illustrations/arcGeometry';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

const HEIGHT = 72;
const HIGHLIGHT_RADIUS = 12;
// Keeps day-to-day noise from looking like a rise.
const MINIMUM_SCALE_MILLICELSIUS = 500;

type Readings = readonly (number | undefined)[];

function listPoints(readingsMillicelsius: Readings, width: number): (Point | undefined)[] {
  const loggedReadings = readingsMillicelsius.filter((reading) => reading !== undefined);
  const lowestReading = Math.min(...loggedReadings);
  const highestReading = Math.max(...loggedReadings);
  const middleReading = (lowestReading + highestReading) / 2;
  const scale = (HEIGHT - 2 * HIGHLIGHT_RADIUS) / Math.max(MINIMUM_SCALE_MILLICELSIUS, highestReading - lowestReading);
  const dayWidth = width / readingsMillicelsius.length;
  return readingsMillicelsius.map((reading, index) =>
    reading === undefined
      ? undefined
      : { x: (index + 0.5) * dayWidth, y: HEIGHT / 2 - (reading - middleReading) * scale },
  );
}

/** One point per day, with the last one emphasized. The line breaks at a day without a reading. */
export function TemperatureSparkline({ readingsMillicelsius }: { readingsMillicelsius: Readings }): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const points = listPoints(readingsMillicelsius, width);
  const lastPoint = points.at(-1);
  const linePath = points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');
  const loggedPoints = points.filter((point) => point !== undefined);
  return (
    <View aria-hidden onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT}>
        {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={HIGHLIGHT_RADIUS} fill={colors.accentSoft} />}
        <Path d={linePath} stroke={colors.accent} strokeWidth={2} fill="none" />
        <Path d={getDotsPath(loggedPoints, 4)} stroke={colors.accent} strokeWidth={2} fill={colors.surface} />
        {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={6} fill={colors.accent} />}
      </Svg>
    </View>
  );
}
