import { useLingui } from '@lingui/react/macro';
import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { LAST_WEEK_NUMBER } from '@/domain/pregnancy/gestation';
import { formatWeekNumber } from '@/i18n/pregnancyLabels';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, MINIMUM_TOUCH_SIZE, PILL_RADIUS, SCREEN_GUTTER } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const ITEM_WIDTH = 52;
const ITEM_GAP = 6;
const WEEK_NUMBERS = Array.from({ length: LAST_WEEK_NUMBER }, (_, index) => index + 1);

type WeekStripProps = { selectedWeekNumber: number; currentWeekNumber: number; onSelect: (weekNumber: number) => void };

export function WeekStrip({ selectedWeekNumber, currentWeekNumber, onSelect }: WeekStripProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const centeredOffset = Math.max(
    0,
    SCREEN_GUTTER + (selectedWeekNumber - 1) * (ITEM_WIDTH + ITEM_GAP) - (width - ITEM_WIDTH) / 2,
  );
  useEffect(() => scrollViewRef.current?.scrollTo({ x: centeredOffset }), [centeredOffset]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t`Week by week`}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: centeredOffset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {WEEK_NUMBERS.map((weekNumber) => {
        const isSelected = weekNumber === selectedWeekNumber;
        const backgroundColor = isSelected ? colors.accent : colors.surface;
        return (
          <Touchable
            key={weekNumber}
            role="radio"
            label={formatWeekNumber(i18n, weekNumber)}
            aria-checked={isSelected}
            onPress={() => onSelect(weekNumber)}
            style={[
              styles.item,
              { backgroundColor, borderColor: weekNumber === currentWeekNumber ? colors.accent : backgroundColor },
            ]}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {weekNumber}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_GUTTER },
  content: { paddingHorizontal: SCREEN_GUTTER, gap: ITEM_GAP },
  item: {
    width: ITEM_WIDTH,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
