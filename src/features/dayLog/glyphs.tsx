import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { MAXIMUM_ENERGY, type MucusType } from '@/domain/dayLog/dayLog';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

const STROKE = { strokeWidth: 1.7, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const FULL_CHARGE_WIDTH = 20;
const DROP_PATH = 'M13 3c3 4 7 8 7 13a7 7 0 0 1-14 0c0-5 4-9 7-13Z';

const MUCUS_PATHS: Record<MucusType, { d: string; fillOpacity: number; strokeDasharray?: string }> = {
  dry: { d: DROP_PATH, fillOpacity: 0, strokeDasharray: '1.5 3.7' },
  sticky: {
    d: 'M3 17a5 5 0 1 0 10 0a5 5 0 1 0-10 0ZM16 18a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0ZM11 8a3.7 3.7 0 1 0 7.4 0a3.7 3.7 0 1 0-7.4 0Z',
    fillOpacity: 0.3,
  },
  creamy: { d: DROP_PATH, fillOpacity: 0.55 },
  watery: { d: 'M13 2c2 3 5 6 5 9.5a5 5 0 0 1-10 0C8 8 11 5 13 2ZM3 22q2.5-2.5 5 0t5 0t5 0t5 0', fillOpacity: 0 },
  eggWhite: { d: 'M5 3h16c-5 2-7 5-7 10s2 8 7 10H5c5-2 7-5 7-10S10 5 5 3Z', fillOpacity: 0.12 },
};

/** A battery that is full at `MAXIMUM_ENERGY`. */
export function EnergyGlyph({ energy, color }: { energy: number; color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={31} height={18}>
      <Rect x={1} y={1} width={26} height={16} rx={5} fill="none" stroke={colors[color]} {...STROKE} />
      <Path d="M30 7v4" stroke={colors[color]} {...STROKE} />
      <Rect x={4} y={4} width={(FULL_CHARGE_WIDTH * energy) / MAXIMUM_ENERGY} height={10} rx={2} fill={colors[color]} />
    </Svg>
  );
}

export function MucusGlyph({ mucus, color }: { mucus: MucusType; color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={26} height={26}>
      <Path fill={colors[color]} stroke={colors[color]} {...STROKE} {...MUCUS_PATHS[mucus]} />
    </Svg>
  );
}
