import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '@/services/types';

const FEEDBACK_PLAYERS = {
  key: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playFeedback(kind) {
    // Feedback is optional, and some devices have no vibration motor.
    FEEDBACK_PLAYERS[kind]().catch(() => undefined);
  },
};
