import * as Haptics from 'expo-haptics';

const FEEDBACK_BY_KIND = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  pulse: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** The haptics interface: `playFeedback(kind)`, where kind is 'tap', 'pulse' or 'success'. */
export function createHaptics() {
  return {
    playFeedback(kind) {
      // Rejects on a device without a vibration motor, where no feedback is the correct result.
      FEEDBACK_BY_KIND[kind]().catch(() => {});
    },
  };
}
