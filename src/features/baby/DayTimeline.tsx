import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { CareCategory } from '@/domain/baby/baby';
import type { CareDay } from '@/domain/baby/describeCareDay';
import type { Instant } from '@/domain/dates/instant';
import { clampNumber } from '@/domain/units/limits';
import { useFormats } from '@/i18n/LocaleProvider';
import { getDotsPath } from '@/ui/illustrations/arcGeometry';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { CATEGORY_DEFINITIONS } from './careCategories';

const STRIP_HEIGHT = 10;
const STRIP_RADIUS = STRIP_HEIGHT / 2;
const DOT_RADIUS = 3.5;
const SLEEP_OPACITY = 0.66;
const AXIS_TIMES = ['06:00', '12:00', '18:00'];

function getBarPath(startX: number, endX: number): string {
  const radius = Math.min(STRIP_RADIUS, (endX - startX) / 2);
  const arc = `A${radius} ${STRIP_RADIUS} 0 0 1`;
  return `M${startX + radius} 0H${endX - radius}${arc} ${endX - radius} ${STRIP_HEIGHT}H${startX + radius}${arc} ${startX + radius} 0Z`;
}

function getCategoryPath(day: CareDay, category: CareCategory, width: number): string {
  function getX(instant: Instant): number {
    return (width * (instant - day.interval.startedAt)) / (day.interval.endedAt - day.interval.startedAt);
  }

  if (category === 'sleeps') {
    return day.sleepIntervals.map(({ startedAt, endedAt }) => getBarPath(getX(startedAt), getX(endedAt))).join('');
  }
  const instants =
    category === 'feeds' ? day.feeds.map((feed) => feed.startedAt) : day.diapers.map((diaper) => diaper.changedAt);
  const points = instants.map((instant) => ({
    x: clampNumber(getX(instant), DOT_RADIUS, width - DOT_RADIUS),
    y: STRIP_RADIUS,
  }));
  return getDotsPath(points, DOT_RADIUS);
}

/** One day from midnight to midnight, with sleep as bars and other entries as dots. Later `categories` are on top. */
export function DayTimeline({ day, categories }: { day: CareDay; categories: readonly CareCategory[] }): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  return (
    <View aria-hidden onLayout={handleLayout}>
      <Svg width="100%" height={STRIP_HEIGHT} viewBox={`0 0 ${width} ${STRIP_HEIGHT}`} preserveAspectRatio="none">
        <Rect width={width} height={STRIP_HEIGHT} rx={STRIP_RADIUS} fill={colors.surfaceMuted} />
        {categories.map((category) => (
          <Path
            key={category}
            d={getCategoryPath(day, category, width)}
            fill={colors[TONES[CATEGORY_DEFINITIONS[category].tone].strong]}
            opacity={category === 'sleeps' ? SLEEP_OPACITY : 1}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Labels the quarters of a `DayTimeline` of the same width. */
export function DayTimelineAxis(): ReactElement {
  const { formatTime } = useFormats();
  return (
    <Row aria-hidden gap={0} justify="center">
      {AXIS_TIMES.map((time) => (
        <Text
          key={time}
          variant="footnote"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={{ width: '25%' }}
        >
          {formatTime(time)}
        </Text>
      ))}
    </Row>
  );
}
