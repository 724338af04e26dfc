import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinLabels } from '@/i18n/joinLabels';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/useIsCompact';

type TimerButtonProps = {
  spokenLabel: string;
  label?: string;
  icon?: IconComponent;
  /** The elapsed time, drawn below `label`. */
  timeText?: string;
  isActive?: boolean;
  onPress: PressHandler;
};

export function TimerButton({ spokenLabel, label, icon, timeText, isActive, onPress }: TimerButtonProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isIconVisible = label === undefined || !isCompact;
  const foreground = isActive ? 'onAccent' : 'accent';
  return (
    <Touchable
      label={joinLabels(spokenLabel, timeText)}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: isActive ? colors.accent : colors.accentSoft }]}
    >
      <Row gap={4}>
        {icon && isIconVisible && (
          <Icon icon={icon} size={label === undefined ? 22 : 14} color={foreground} isFilled={isActive} />
        )}
        {label !== undefined && (
          <Text variant="label" color={foreground}>
            {label}
          </Text>
        )}
      </Row>
      {timeText !== undefined && (
        <Text variant="footnote" color={foreground} style={styles.time}>
          {timeText}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 58,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { fontVariant: ['tabular-nums'] },
});
