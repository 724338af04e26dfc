import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabParams } from '@/services/routes/coreRouteParams';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const TABS: Record<keyof TabParams, { label: MessageDescriptor; icon: IconComponent }> = {
  Today: { label: msg`Today`, icon: CircleDot },
  Calendar: { label: msg`Calendar`, icon: CalendarDays },
  Insights: { label: msg`Insights`, icon: ChartSpline },
  Settings: { label: msg`Settings`, icon: Settings2 },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS[route.name as keyof TabParams];
        const isSelected = state.index === index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={i18n._(tab.label)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.accentSoft : colors.surface }]}>
              <Icon icon={tab.icon} size={22} color={color} />
            </View>
            <Text variant="footnote" color={color} allowFontScaling={false}>
              {i18n._(tab.label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 4 },
  indicator: { width: 58, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});
