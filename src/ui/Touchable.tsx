import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';

/** A handler may be asynchronous; its result is ignored. */
export type PressHandler = () => unknown;

type TouchableProps = Omit<PressableProps, 'style' | 'role' | 'aria-label'> & {
  /** The spoken label, which replaces the text inside the control. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it requires a spoken label and shows the pressed and disabled states. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.4 }]}
      {...props}
    />
  );
}
