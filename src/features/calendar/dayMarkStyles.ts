import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ViewStyle } from 'react-native';

import type { DayMark } from '@/domain/cycle/buildDayMarks';
import type { ColorRole, Palette } from '@/ui/theme/palette';

type DayMarkStyle = {
  legendLabel: MessageDescriptor;
  spokenLabel: MessageDescriptor;
  textColor: ColorRole;
  /** Adjacent days with the same band color join into one pill. */
  bandColor?: ColorRole;
  fillColor?: ColorRole;
  ring?: { color: ColorRole; width: number; isDashed?: boolean };
};

/** In legend order. Each mark differs by shape as well as by color. */
export const DAY_MARK_STYLES: Record<DayMark, DayMarkStyle> = {
  period: { legendLabel: msg`Period`, spokenLabel: msg`Period`, textColor: 'onAccent', bandColor: 'period' },
  withdrawalBleed: {
    legendLabel: msg`Withdrawal bleed`,
    spokenLabel: msg`Withdrawal bleed`,
    textColor: 'onAccent',
    bandColor: 'period',
  },
  predicted: {
    legendLabel: msg`Predicted`,
    spokenLabel: msg`Predicted bleeding`,
    textColor: 'period',
    fillColor: 'periodSoft',
    ring: { color: 'period', width: 1, isDashed: true },
  },
  margin: {
    legendLabel: msg`Margin`,
    spokenLabel: msg`Inside the margin of a prediction`,
    textColor: 'text',
    ring: { color: 'period', width: 1, isDashed: true },
  },
  bleeding: {
    legendLabel: msg`Other bleeding`,
    spokenLabel: msg`Spotting or other bleeding`,
    textColor: 'period',
    ring: { color: 'period', width: 1.5 },
  },
  fertile: {
    legendLabel: msg`Fertile`,
    spokenLabel: msg`Fertile window`,
    textColor: 'fertile',
    bandColor: 'fertileSoft',
  },
  ovulation: {
    legendLabel: msg`Ovulation`,
    spokenLabel: msg`Likely ovulation`,
    textColor: 'fertile',
    bandColor: 'fertileSoft',
    ring: { color: 'fertile', width: 2 },
  },
  hormoneDay: {
    legendLabel: msg`Hormone days`,
    spokenLabel: msg`Hormone day`,
    textColor: 'accent',
    bandColor: 'accentSoft',
  },
};

export function getRingStyle({ fillColor, ring }: DayMarkStyle, colors: Palette): ViewStyle {
  return {
    ...(fillColor && { backgroundColor: colors[fillColor] }),
    ...(ring && {
      borderColor: colors[ring.color],
      borderWidth: ring.width,
      borderStyle: ring.isDashed ? 'dashed' : 'solid',
    }),
  };
}
