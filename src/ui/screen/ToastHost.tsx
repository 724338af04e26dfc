import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowToast, useToast } from '@/services/ToastProvider';
import { Text } from '@/ui/Text';
import { BUTTON_HEIGHT, CONTROL_RADIUS, MINIMUM_TOUCH_SIZE, SCREEN_GUTTER } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useHasLargeText } from '@/ui/useHasLargeText';

// The toast is inverted only in light mode. A bright bar would glare on a dark screen at night.
const LIGHT_ROLES = { fill: 'text', border: 'text', message: 'background', action: 'accentSoft' } as const;
const DARK_ROLES = { fill: 'accentSoft', border: 'accent', message: 'text', action: 'accent' } as const;

type ToastPosition = { top: number } | { bottom: number };

type ToastViewProps = { message: string; onUndo?: () => void; position: ToastPosition };

function ToastView({ message, onUndo, position }: ToastViewProps): ReactElement {
  const { t } = useLingui();
  const { colors, isDark } = useTheme();
  const roles = isDark ? DARK_ROLES : LIGHT_ROLES;
  const showToast = useShowToast();
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);

  function handleUndo(): void {
    showToast(null);
    onUndo?.();
  }

  return (
    <View
      style={[
        styles.toast,
        !hasLargeText && styles.singleRow,
        position,
        { backgroundColor: colors[roles.fill], borderColor: colors[roles.border] },
      ]}
    >
      <Text variant="bodyStrong" color={roles.message} style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable label={t`Undo`} onPress={handleUndo} style={styles.action}>
          <Text variant="label" color={roles.action} style={styles.actionLabel}>{t`Undo`}</Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost({ position }: { position: ToastPosition }): ReactElement | null {
  const toast = useToast();
  const isFocused = useIsFocused();
  return toast && isFocused ? <ToastView {...toast} position={position} /> : null;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    minHeight: BUTTON_HEIGHT,
    marginVertical: 8,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 8 },
  actionLabel: { textDecorationLine: 'underline' },
});
