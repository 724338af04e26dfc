import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { Icon } from '@/ui/Icon';
import { getCirclePoint, getDotsPath } from '@/ui/illustrations/arcGeometry';
import { Column } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeContext';

const CENTER = 50;

/** One dot per week. The dots are evenly spaced for any `weekCount`, so that no pregnancy is drawn as incomplete. */
export function PastPregnancyRing({ weekCount, size }: { weekCount: number; size: number }): ReactElement {
  const { colors } = useTheme();
  const points = Array.from({ length: weekCount }, (_, index) => getCirclePoint(CENTER, 46, index / weekCount));
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={CENTER} cy={CENTER} r={37} fill={colors.accentSoft} />
          <Path d={getDotsPath(points, 2.2)} fill={colors.accent} />
        </Svg>
      </View>
      <Icon icon={Leaf} size={size * 0.32} color="accent" />
    </Column>
  );
}
