import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import { getDotsPath, type Point } from '@/ui/illustrations/arcGeometry';
import type { Palette } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

function listGridPoints(xValues: number[], yValues: number[]): Point[] {
  return yValues.flatMap((y) => xValues.map((x) => ({ x, y })));
}

const PILLS_PATH = getDotsPath(listGridPoints([15.5, 26.5, 37.5, 48.5], [25.5, 38.5]), 3.6);
const PATCH_PORES_PATH = getDotsPath(listGridPoints([26, 32, 38], [26, 32, 38]), 1.1);
const IUD_THREADS_PATH = 'M31 52c-1 4-5 4-6 9M33 52c1 3 0 6 4 9';

const DRAWINGS: Record<ContraceptionMethod, (colors: Palette) => ReactElement> = {
  pill: (colors) => (
    <G transform="rotate(-12 32 32)">
      <Rect x={6} y={15} width={52} height={34} rx={9} fill={colors.luteal} />
      <Path d={PILLS_PATH} fill={colors.surface} strokeWidth={1.4} />
      <Circle cx={15.5} cy={25.5} r={3.4} fill={colors.accent} />
    </G>
  ),
  patch: (colors) => (
    <G transform="rotate(-10 32 32)">
      <Path d="M22 10h20a12 12 0 0 1 12 12v19L41 54H22a12 12 0 0 1-12-12V22a12 12 0 0 1 12-12Z" fill={colors.surface} />
      <Rect x={18} y={18} width={28} height={28} rx={7} fill={colors.luteal} stroke="none" />
      <Path d={PATCH_PORES_PATH} fill={colors.accent} stroke="none" />
      <Path d="M54 41h-5a8 8 0 0 0-8 8v5Z" fill={colors.accent} />
    </G>
  ),
  ring: (colors) => (
    <G transform="rotate(-24 32 32)">
      <Ellipse cx={32} cy={32} rx={23} ry={19} strokeWidth={10} />
      <Ellipse cx={32} cy={32} rx={23} ry={19} strokeWidth={6.4} stroke={colors.luteal} />
      <Path d="M17 17.6A23 19 0 0 1 37 13.5" stroke={colors.surface} />
    </G>
  ),
  injection: (colors) => (
    <G transform="rotate(45 32 32)">
      <Path d="M32 2v12M26 2h12M32 51v13" />
      <Rect x={29} y={45} width={6} height={7} rx={2} fill={colors.accent} />
      <Rect x={25} y={14} width={14} height={32} rx={3} fill={colors.surface} />
      <Path d="M25 26h14v17a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3Z" fill={colors.luteal} />
      <Path d="M21 14h22M25 31h5M25 36h5M25 41h5" />
    </G>
  ),
  hormonalIud: (colors) => (
    <G>
      <Path d="M11 14c7-9 21-9 21 4c0-13 14-13 21-4M32 18v28" strokeWidth={3.4} />
      <Rect x={27.5} y={20} width={9} height={21} rx={3.5} fill={colors.luteal} />
      <Circle cx={32} cy={49} r={3} fill={colors.surface} />
      <Path d={IUD_THREADS_PATH} strokeWidth={1.2} />
    </G>
  ),
  copperIud: (colors) => (
    <G>
      <Path d="M11 10h42M32 10v36" strokeWidth={3.4} />
      <Path d="M18 10h6M40 10h6" stroke={colors.warning} strokeWidth={6} />
      <Path
        d="M28 20l8-2M28 24l8-2M28 28l8-2M28 32l8-2M28 36l8-2M28 40l8-2"
        stroke={colors.warning}
        strokeWidth={2.6}
      />
      <Circle cx={32} cy={49} r={3} fill={colors.surface} />
      <Path d={IUD_THREADS_PATH} strokeWidth={1.2} />
    </G>
  ),
  implant: (colors) => (
    <G>
      <Path
        d="M5 35c9-6 24-6 34 1l2-15c-4 0-7-2-7-6s3-7 8-7s8 3 10 8c3 9 6 20 6 29c0 6-3 9-9 10c-13 2-32 2-44-1"
        fill={colors.luteal}
      />
      <Rect x={13} y={41} width={26} height={5.4} rx={2.7} fill={colors.surface} />
    </G>
  ),
};

export function MethodIllustration({ method, size }: { method: ContraceptionMethod; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G fill="none" stroke={colors.accent} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[method](colors)}
        </G>
      </Svg>
    </View>
  );
}
