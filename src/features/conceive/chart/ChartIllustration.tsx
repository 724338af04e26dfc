import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { getDotsPath } from '@/ui/illustrations/arcGeometry';
import { Tag } from '@/ui/Tag';
import { useTheme } from '@/ui/theme/ThemeContext';

const WIDTH = 300;
const HEIGHT = 170;
const POINTS = [104, 114, 100, 118, 108, 116, 102, 112, 126, 58, 42, 48, 30, 38].map((y, index) => ({
  x: 13 + index * 21,
  y,
}));
const RISE_INDEX = 9;

/** A decorative temperature curve with a period, a fertile window and a rise. It has no values. */
export function ChartIllustration(): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const lineProps = { stroke: colors.accent, strokeWidth: 2 };
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect x={108} width={104} height={HEIGHT} rx={12} fill={colors.fertileSoft} />
        <Path d="M0 60h300M0 140h300" stroke={colors.border} />
        <Path d="M0 100h300" stroke={colors.fertile} strokeWidth={1.5} strokeDasharray="4 4" />
        <Rect x={6} y={152} width={72} height={10} rx={5} fill={colors.period} />
        <Path d={`M${POINTS.map(({ x, y }) => `${x} ${y}`).join('L')}`} fill="none" {...lineProps} />
        <Path d={getDotsPath(POINTS.slice(0, RISE_INDEX), 4)} fill={colors.surface} {...lineProps} />
        <Path d={getDotsPath(POINTS.slice(RISE_INDEX), 4.5)} fill={colors.accent} {...lineProps} />
      </Svg>
      <View style={{ position: 'absolute' }}>
        <Tag tone="neutral" label={t`Example`} />
      </View>
    </View>
  );
}
