import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDayCountMessage } from '@/i18n/cycleLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

type DayCountBarProps = {
  label: string;
  icon?: IconComponent;
  dayCount: number;
  /** The day count that fills the bar. */
  scaleDayCount: number;
  color: ColorRole;
};

export function DayCountBar({ label, icon, dayCount, scaleDayCount, color }: DayCountBarProps): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  const valueText = i18n._(getDayCountMessage(dayCount));
  return (
    <Column accessible aria-label={joinLabels(label, valueText)} gap={4}>
      <Row gap={6}>
        {icon && <Icon icon={icon} size={16} color="textMuted" />}
        <Text variant="caption" style={{ flex: 1 }}>
          {label}
        </Text>
        <Text variant="captionStrong">{valueText}</Text>
      </Row>
      <View
        style={{
          width: `${(dayCount / scaleDayCount) * 100}%`,
          minWidth: 8,
          height: 8,
          borderRadius: 4,
          backgroundColor: colors[color],
        }}
      />
    </Column>
  );
}
