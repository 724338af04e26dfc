import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ChartDay } from '@/domain/conceive/buildTemperatureChart';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeContext';

import { PLOT_MARGINS } from './chartLayout';
import { SIGN_ROWS } from './signRows';

const ROW_HEIGHT = 23;

/** Decorative: the day's own control speaks the same values. */
export function SignGrid({ days, dayWidth }: { days: readonly ChartDay[]; dayWidth: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      {SIGN_ROWS.map(({ label, icon, color, strokeWidth, getMarkPath }) => {
        const markPaths = days.map(
          ({ dayLog }, index) => `M${(index + 0.5) * dayWidth} ${ROW_HEIGHT / 2}${getMarkPath(dayLog) ?? ''}`,
        );
        return (
          <Row key={label.id} gap={0} style={{ borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border }}>
            <View style={{ width: PLOT_MARGINS.left, paddingLeft: 6 }}>
              <Icon icon={icon} size={14} color={color} />
            </View>
            <Svg width={days.length * dayWidth} height={ROW_HEIGHT}>
              <Path
                d={markPaths.join('')}
                stroke={colors[color]}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                fill="none"
              />
            </Svg>
          </Row>
        );
      })}
    </View>
  );
}
