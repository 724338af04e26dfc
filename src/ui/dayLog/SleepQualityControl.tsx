import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { SLEEP_QUALITY_LABELS } from '@/i18n/dayLogLabels';
import { TileGroup, type TileOption } from '@/ui/forms/TileGroup';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

/** A moon that is new at a `litFraction` of 0 and full at 1. */
function MoonGlyph({ litFraction, color }: { litFraction: number; color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  const terminatorRadius = 10 * Math.abs(1 - 2 * litFraction);
  const terminatorPath = terminatorRadius === 0 ? '' : `A${terminatorRadius} 10 0 0 ${litFraction > 0.5 ? 1 : 0} 12 2`;
  return (
    <Svg width={24} height={24}>
      <Path d={`M12 2A10 10 0 0 1 12 22${terminatorPath}Z`} fill={colors[color]} />
      <Circle cx={12} cy={12} r={10} stroke={colors[color]} strokeWidth={1.7} fill="none" />
    </Svg>
  );
}

type SleepQualityControlProps = { value: number | undefined; onChange: (sleepQuality: number | undefined) => unknown };

export function SleepQualityControl(props: SleepQualityControlProps): ReactElement {
  const { t, i18n } = useLingui();
  const options = SLEEP_QUALITY_LABELS.map((label, index): TileOption<number> => ({
    value: index + 1,
    label: i18n._(label),
    renderGlyph: (color) => <MoonGlyph litFraction={index / (SLEEP_QUALITY_LABELS.length - 1)} color={color} />,
  }));
  return <TileGroup label={t`Sleep quality`} tone="fertile" options={options} {...props} />;
}
