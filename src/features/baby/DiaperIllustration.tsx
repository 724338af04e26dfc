import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Diaper } from '@/domain/baby/baby';
import { useTheme } from '@/ui/theme/ThemeContext';

const VIEW_BOX_SIZE = 168;
const BODY_PATH = 'M38 46h92a6 6 0 0 1 6 6v28c0 30-22 52-52 52S32 110 32 80V52a6 6 0 0 1 6-6Z';
const LEG_OPENINGS_PATH = 'M33 90c16 2 27 16 27 37-14-7-24-20-27-37ZM135 90c-16 2-27 16-27 37 14-7 24-20 27-37Z';

// Both marks are centered on the origin.
const WET_MARK_PATH = 'M0-15C6-7 11-2 11 4a11 11 0 0 1-22 0C-11-2-6-7 0-15Z';
const DIRTY_MARK_PATH = 'M-9 14a5 5 0 0 1-1-10 5 5 0 0 1 4-8c0-5 6-5 6-10 5 2 7 6 6 10a5 5 0 0 1 4 8 5 5 0 0 1-1 10Z';

/** A diaper with a mark for each part of `type`. */
export function DiaperIllustration({ type, size }: { type: Diaper['type']; size: number }): ReactElement {
  const { colors } = useTheme();
  const markOffset = type === 'both' ? 14 : 0;
  const center = VIEW_BOX_SIZE / 2;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={center} cy={center} r={center} fill={colors.fertileSoft} />
        <G stroke={colors.fertile} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={BODY_PATH} fill={colors.surface} />
          <Path d={LEG_OPENINGS_PATH} fill={colors.fertile} fillOpacity={0.2} />
          <Path d="M58 59h52" strokeDasharray="1 7.5" />
          <Rect x={27} y={53} width={24} height={12} rx={4} fill={colors.fertile} />
          <Rect x={117} y={53} width={24} height={12} rx={4} fill={colors.fertile} />
        </G>
        {type !== 'dirty' && (
          <Path d={WET_MARK_PATH} transform={`translate(${center - markOffset} 88)`} fill={colors.fertile} />
        )}
        {type !== 'wet' && (
          <Path d={DIRTY_MARK_PATH} transform={`translate(${center + markOffset} 88)`} fill={colors.warning} />
        )}
      </Svg>
    </View>
  );
}
