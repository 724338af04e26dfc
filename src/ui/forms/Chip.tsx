import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MINIMUM_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import type { PressHandler } from '@/ui/Touchable';

import type { Option } from './option';
import { Selectable } from './Selectable';

type ChipProps = {
  label: string;
  spokenLabel?: string;
  isSelected: boolean;
  onPress: PressHandler;
  icon?: IconComponent;
  role?: 'checkbox' | 'radio';
  /** Shares the free width of its row with the other stretched chips. */
  isStretched?: boolean;
};

export function Chip({
  label,
  spokenLabel,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
  isStretched,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onAccent' : 'text';
  const visibleIcon = isSelected ? Check : icon;
  const colorStyle = {
    backgroundColor: isSelected ? colors.accent : colors.surface,
    borderColor: isSelected ? colors.accent : colors.border,
  };
  return (
    <Selectable
      label={spokenLabel ?? label}
      role={role}
      isSelected={isSelected}
      onPress={onPress}
      containerStyle={isStretched ? { flexGrow: 1 } : undefined}
      style={[styles.chip, colorStyle]}
    >
      {visibleIcon && <Icon icon={visibleIcon} size={17} color={foreground} />}
      <Text variant="bodyStrong" color={foreground}>
        {label}
      </Text>
    </Selectable>
  );
}

type ChipGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Receives `undefined` when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => unknown;
};

/** An optional single choice. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row isWrapping gap={8} role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          spokenLabel={option.spokenLabel}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? undefined : option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: MINIMUM_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
