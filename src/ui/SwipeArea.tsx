import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const FADE_DISTANCE = 320;
const ENTRY_OFFSET = 120;

/** `onSwipe` receives 1 for the next page and -1 for the previous one. Callers also offer buttons for both. */
export function SwipeArea({ onSwipe, children }: PropsWithChildren<{ onSwipe: (step: -1 | 1) => void }>): ReactElement {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (canceled || Math.abs(translationX) < SWIPE_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      const step = translationX < 0 ? 1 : -1;
      offset.set(withSequence(withTiming(step * ENTRY_OFFSET, { duration: 0 }), withTiming(0, { duration: 200 })));
      scheduleOnRN(onSwipe, step);
    },
  });
  return (
    <View style={{ overflow: 'hidden' }}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
