import type { PropsWithChildren, ReactElement } from 'react';
import { createContext, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { BUTTON_HEIGHT, MINIMUM_TOUCH_SIZE } from './theme/metrics';
import { type ColorRole, type Tone, TONES } from './theme/palette';
import { useTheme } from './theme/ThemeContext';
import { type PressHandler, Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

type ButtonVariant = 'filled' | 'soft' | 'outline' | 'text';

type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers when the visible text needs its context, as "Edit" does. */
  spokenLabel?: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
};

const IsInButtonRowContext = createContext(false);

function getButtonRoles(variant: ButtonVariant, tone: Tone): { foreground: ColorRole; background?: ColorRole } {
  const { strong, soft } = TONES[tone];
  switch (variant) {
    case 'filled':
      return { foreground: 'onAccent', background: strong };
    case 'soft':
      return { foreground: tone === 'neutral' ? 'text' : strong, background: soft };
    case 'outline':
      return { foreground: 'text', background: 'surface' };
    case 'text':
      return { foreground: strong };
  }
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'filled', tone = 'accent', size = 'regular', icon, trailingIcon, isBusy } = props;
  const { colors } = useTheme();
  const isInButtonRow = use(IsInButtonRowContext);
  const hasLargeText = useHasLargeText();
  const { foreground, background } = getButtonRoles(variant, tone);
  return (
    <Touchable
      label={props.spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={() => !isBusy && props.onPress()}
      style={[
        styles.button,
        styles[size],
        isInButtonRow && styles.inRow,
        background && { backgroundColor: colors[background] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        variant === 'text' && styles.text,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && !hasLargeText && <Icon icon={icon} size={19} color={foreground} />
      )}
      <Text
        variant={variant === 'outline' && size === 'small' ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
        style={size === 'small' && styles.smallLabel}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={17} color={foreground} />}
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels do not fit on one line. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row isWrapping align="stretch" gap={10}>
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </Row>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'tone' | 'isDisabled'> & {
  icon: IconComponent;
  /** The value that a press changes. Screen readers speak it after the label. */
  spokenValue?: string;
};

export function IconButton({
  label,
  spokenValue,
  icon,
  onPress,
  variant = 'text',
  tone = 'neutral',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getButtonRoles(variant, tone);
  return (
    <Touchable
      label={label}
      aria-valuetext={spokenValue}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={22} color={foreground === 'textMuted' ? 'text' : foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: BUTTON_HEIGHT / 2,
    maxWidth: '100%',
  },
  regular: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 18, paddingVertical: 8 },
  small: {
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 4,
    gap: 6,
  },
  smallLabel: { fontSize: 15 },
  text: { minHeight: MINIMUM_TOUCH_SIZE, paddingHorizontal: 0 },
  inRow: { flexGrow: 1, minWidth: '44%' },
  iconButton: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: MINIMUM_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
