import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics';

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}

/** Haptics are decoration: a device without a vibrator must not fail the action. */
function ignoreRejection(feedback: Promise<void>): void {
  void Promise.allSettled([feedback]);
}

export const deviceHaptics: Haptics = {
  playTap: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
};
