import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampNumber } from '@/domain/units/limits';

import { type Tone, TONES } from './theme/palette';
import { useTheme } from './theme/ThemeContext';

type ProgressBarProps = { label: string; fraction: number; tone?: Tone };

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ alignSelf: 'stretch', borderRadius: 5, backgroundColor: colors.border }}
    >
      <View
        style={{ width: `${percent}%`, height: 10, borderRadius: 5, backgroundColor: colors[TONES[tone].strong] }}
      />
    </View>
  );
}
