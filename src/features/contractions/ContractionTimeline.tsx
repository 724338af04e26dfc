import type { ReactElement } from 'react';
import { Line, Path, Svg } from 'react-native-svg';

import { type Instant, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { getLatestInstant } from '@/domain/pregnancy/contraction';
import type { Contraction } from '@/domain/pregnancy/pregnancy';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { AxisLabels } from '@/ui/charts/AxisLabels';
import { getBellCurvePath } from '@/ui/illustrations/arcGeometry';
import { Column } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

const AXIS_PADDING_MILLISECONDS = MILLISECONDS_PER_MINUTE;
const STROKE_WIDTH = 2;

type ContractionTimelineProps = {
  /** Must not be empty. */
  contractions: readonly Contraction[];
  /** When present, every other contraction is muted. */
  highlightedId?: string;
  height: number;
};

/** Decorative: draws each contraction on a time axis, as wide as its duration. */
export function ContractionTimeline({ contractions, highlightedId, height }: ContractionTimelineProps): ReactElement {
  const { colors } = useTheme();
  const { formatClockTime } = useInstantFormats();
  const [width, handleLayout] = useMeasuredWidth();
  const axisStart = Math.min(...contractions.map(({ startedAt }) => startedAt)) - AXIS_PADDING_MILLISECONDS;
  const axisEnd = Math.max(...contractions.map(getLatestInstant)) + AXIS_PADDING_MILLISECONDS;
  const baseline = height - STROKE_WIDTH;

  function getX(instant: Instant): number {
    return (width * (instant - axisStart)) / (axisEnd - axisStart);
  }

  /** Every curve has the same height, because intensity is not recorded. */
  function getContractionPath(contraction: Contraction): string {
    const startX = getX(contraction.startedAt);
    const endX = getX(getLatestInstant(contraction));
    return getBellCurvePath({ startX, endX, baselineY: baseline, peak: { x: (startX + endX) / 2, y: STROKE_WIDTH } });
  }

  return (
    <Column aria-hidden gap={6} onLayout={handleLayout}>
      <Svg width={width} height={height}>
        <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.border} strokeWidth={STROKE_WIDTH} />
        {contractions.map((contraction) => {
          const isMuted = highlightedId !== undefined && contraction.id !== highlightedId;
          const color = isMuted ? colors.textMuted : colors.period;
          return (
            <Path
              key={contraction.id}
              d={getContractionPath(contraction)}
              fill={color}
              fillOpacity={0.14}
              stroke={color}
              strokeOpacity={isMuted ? 0.4 : 1}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
      <AxisLabels
        labels={[formatClockTime(axisStart), formatClockTime((axisStart + axisEnd) / 2), formatClockTime(axisEnd)]}
      />
    </Column>
  );
}
