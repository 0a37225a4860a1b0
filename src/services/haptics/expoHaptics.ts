import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { type HapticFeedback, type Haptics } from './Haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    // A device without a vibration motor rejects, and the action that was marked still succeeded.
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};
