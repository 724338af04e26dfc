import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { useTheme } from '@/ui/theme/ThemeContext';

export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.accent }
    : { borderWidth: 1.5, borderColor: colors.textMuted, opacity: 0.5 };
  return (
    <View style={[styles.indicator, colorStyle]}>{isChecked && <Icon icon={Check} size={15} color="onAccent" />}</View>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});
