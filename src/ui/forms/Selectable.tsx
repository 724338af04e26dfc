import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';

type SelectableProps = PropsWithChildren<{
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: PressHandler;
  style: StyleProp<ViewStyle>;
  containerStyle?: ViewStyle;
}>;

/** A checkbox or radio control that springs and plays a haptic tick. Reanimated honors Reduce Motion. */
export function Selectable({ isSelected, onPress, containerStyle, ...props }: SelectableProps): ReactElement {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(withSequence(withTiming(0.95, { duration: 60 }), withSpring(1, { duration: 240, dampingRatio: 0.5 })));
    haptics.playEffect('selection');
    onPress();
  }

  return (
    <Animated.View style={[{ maxWidth: '100%' }, containerStyle, animatedStyle]}>
      <Touchable aria-checked={isSelected} onPress={handlePress} {...props} />
    </Animated.View>
  );
}
