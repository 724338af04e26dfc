import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';

type LargeButtonProps = {
  label: string;
  /** The value that a press changes. Screen readers speak it after the label. */
  spokenValue?: string;
  icon: IconComponent;
  tone: Tone;
  isDisabled?: boolean;
  onPress: PressHandler;
};

/** The main control of a timer, tall enough to press without looking. */
export function LargeButton({ label, spokenValue, icon, tone, isDisabled, onPress }: LargeButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      aria-valuetext={spokenValue}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[TONES[tone].strong] }]}
    >
      <Icon icon={icon} size={22} color="onAccent" isFilled />
      <Text variant="label" color="onAccent" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 76,
    borderRadius: 38,
    paddingHorizontal: 24,
  },
  label: { fontSize: 20, lineHeight: 26 },
});
