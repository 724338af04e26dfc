import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/ui/layout';
import { PILL_RADIUS } from '@/ui/theme/metrics';
import { type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

const SEGMENT_INDEXES = Array.from({ length: 10 }, (_, index) => index);

// A forecast is never certain, so the meter is never full.
const MAXIMUM_FILLED_COUNT = 9;

/** Ten segments, of which `tenths` are filled. The adjacent sentence carries the spoken value. */
export function ChanceMeter({ tenths, tone }: { tenths: number; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].strong];
  const filledCount = Math.min(tenths, MAXIMUM_FILLED_COUNT);
  return (
    <Row aria-hidden gap={4}>
      {SEGMENT_INDEXES.map((index) => (
        <View key={index} style={[styles.segment, { backgroundColor, opacity: index < filledCount ? 1 : 0.18 }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 10, borderRadius: PILL_RADIUS },
});
