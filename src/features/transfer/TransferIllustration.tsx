import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Row } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeContext';

const ROW_COLORS = ['period', 'period', 'fertile', 'luteal'] as const;

function DocumentDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={92} height={112} viewBox="0 0 92 112">
      <Rect x={8} y={10} width={68} height={90} rx={12} fill={colors.accentSoft} transform="rotate(-8 42 55)" />
      <Path
        d="M28 8h38l22 22v62a12 12 0 0 1-12 12H28a12 12 0 0 1-12-12V20A12 12 0 0 1 28 8Z"
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path d="M66 8l22 22H76a10 10 0 0 1-10-10Z" fill={colors.luteal} />
      {ROW_COLORS.map((color, index) => (
        <G key={index} transform={`translate(0 ${43 + index * 15})`}>
          <Circle cx={32} cy={0} r={4.5} fill={colors[color]} />
          <Rect x={42} y={-3} width={index % 2 === 0 ? 34 : 24} height={6} rx={3} fill={colors.border} />
        </G>
      ))}
    </Svg>
  );
}

/** A file and the app's emblem, with an arrow in the direction of the transfer. */
export function TransferIllustration({ direction }: { direction: 'import' | 'export' }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      aria-hidden
      justify="center"
      gap={8}
      style={{ flexDirection: direction === 'import' ? 'row' : 'row-reverse', marginBottom: 4 }}
    >
      <DocumentDrawing />
      <Svg width={40} height={20} viewBox="0 0 40 20">
        <Circle cx={4} cy={10} r={2} fill={colors.accent} opacity={0.3} />
        <Circle cx={13} cy={10} r={2.4} fill={colors.accent} opacity={0.55} />
        <Circle cx={23} cy={10} r={2.8} fill={colors.accent} opacity={0.8} />
        <Path
          d="M30 3l7 7-7 7"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={{ width: 130 }}>
        <MoonOverHills />
      </View>
    </Row>
  );
}
