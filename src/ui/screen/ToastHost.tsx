import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowToast, useToast } from '@/services/ToastProvider';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS, MINIMUM_TOUCH_SIZE, SCREEN_GUTTER } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useHasLargeText } from '@/ui/useHasLargeText';

type ToastViewProps = { message: string; onUndo?: () => void; bottomOffset: number };

function ToastView({ message, onUndo, bottomOffset }: ToastViewProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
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
        { backgroundColor: colors.text, bottom: bottomOffset + 8 },
      ]}
    >
      <Text variant="bodyStrong" color="background" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable label={t`Undo`} onPress={handleUndo} style={styles.action}>
          <Text variant="label" color="accentSoft" style={styles.actionLabel}>{t`Undo`}</Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const toast = useToast();
  const isFocused = useIsFocused();
  return toast && isFocused ? <ToastView {...toast} bottomOffset={bottomOffset} /> : null;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    borderRadius: CONTROL_RADIUS,
  },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 8 },
  actionLabel: { textDecorationLine: 'underline' },
});
