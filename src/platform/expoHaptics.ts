import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '@/services/Haptics';

// On Android these would run the vibration motor, even with the system's touch feedback turned off.
const IOS_EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

// `Confirm` and `Reject` throw below Android 11. These types exist in every version.
const ANDROID_EFFECT_TYPES: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Context_Click,
  impact: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Virtual_Key,
  warning: AndroidHaptics.Long_Press,
};

export const expoHaptics: Haptics = {
  playEffect(effect) {
    if (Platform.OS === 'ios') {
      void IOS_EFFECT_PLAYERS[effect]();
    } else {
      void performAndroidHapticsAsync(ANDROID_EFFECT_TYPES[effect]);
    }
  },
};
